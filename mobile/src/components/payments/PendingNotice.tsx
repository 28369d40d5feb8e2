import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECK_AGAIN_AFTER } from '@portal/contract/payments';
import { SECOND } from '@portal/contract/time';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useClockValue } from '@/hooks/useNow';
import { clock } from '@/services/clock';
import { isInFront } from '@/services/presence';
import { Banner } from '../Banner';
import { Button } from '../Button';

const POLL_EVERY = 4 * SECOND;

type PendingNoticeProps = Readonly<{
  since: string;
  provider: string;
  refresh: () => Promise<unknown>;
}>;

/** Keeps asking for the provider's word for 15 minutes, and then leaves that to the student. */
export function PendingNotice({ since, provider, refresh }: PendingNoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const overdue = useClockValue((now) => now - Date.parse(since) > CHECK_AGAIN_AFTER, SECOND);
  const [checkedAt, setCheckedAt] = useState<number>();
  const checking = useAction(async () => {
    await refresh();
    setCheckedAt(clock.now());
  });

  const poll = useEffectEvent(() => isInFront() && refresh());
  useEffect(() => {
    if (overdue) return undefined;
    const timer = setInterval(() => poll(), POLL_EVERY);
    return () => clearInterval(timer);
  }, [overdue]);

  if (!overdue) {
    const text = t('payments.waiting', { provider });
    return <Banner tone="info" icon="hourglass" text={text} detail={t('payments.waitingHint')} />;
  }
  const checked = checkedAt && t('payments.checked', { time: format.time(checkedAt) });
  return (
    <Banner
      tone="warning"
      icon="time"
      text={t('payments.unconfirmed', { provider })}
      detail={[t('payments.unconfirmedHint'), checked].filter(Boolean).join(' ')}
    >
      <Button
        testID="check-again"
        variant="secondary"
        label={t('payments.checkAgain')}
        busy={checking.busy}
        onPress={checking.run}
      />
    </Banner>
  );
}
