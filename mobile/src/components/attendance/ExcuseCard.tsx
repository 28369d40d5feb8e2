import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendance, Excuse } from '@portal/contract/attendance';
import { useFormat } from '@/hooks/useFormat';
import { withdrawExcuse, type UnsentExcuse } from '@/services/excuses';
import { discard, retry } from '@/services/outbox';
import { rowsOf } from '@/utils/attendance/rows';
import { scopeText, statusOf } from '@/utils/attendance/wording';
import { dotted } from '@/utils/dotted';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorBanner } from '../ErrorBanner';
import { FileRow } from '../FileRow';
import { ProgressBar } from '../ProgressBar';
import { RemoveButton } from '../RemoveButton';
import { BadgedTitle } from './BadgedTitle';

function WithdrawButton({ withdraw }: Readonly<{ withdraw: () => Promise<void> }>) {
  const { t } = useTranslation();
  return (
    <RemoveButton
      testID="withdraw-button"
      label={t('attendance.withdraw')}
      question={t('attendance.withdrawQuestion')}
      remove={withdraw}
    />
  );
}

type CardProps<Shown> = Readonly<{ excuse: Shown; attendance: Attendance | undefined }>;

function Frame({
  excuse,
  attendance,
  children,
}: CardProps<Excuse | UnsentExcuse> & Readonly<{ children: ReactNode }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const isUnsent = 'item' in excuse;
  return (
    <Card testID="excuse-card">
      <BadgedTitle
        title={t(`attendance.categories.${excuse.category}`)}
        status={statusOf(t, isUnsent ? 'unsent' : excuse.state)}
      />
      <AppText size="small" tone="muted">
        {scopeText(format, attendance, excuse)}
      </AppText>
      {excuse.text ? <AppText>{excuse.text}</AppText> : null}
      {(isUnsent ? excuse.item.files : excuse.files).map((file, index) => (
        <FileRow key={index} file={isUnsent ? { ...file, url: undefined } : file} />
      ))}
      {children}
    </Card>
  );
}

export function ExcuseCard(props: CardProps<Excuse>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { excuse, attendance } = props;
  const count = (attendance ? rowsOf(attendance) : []).filter(
    (row) => row.status === 'absent' && row.excuseId === excuse.id,
  ).length;
  return (
    <Frame {...props}>
      {excuse.comment ? (
        <Banner
          icon="chatbubble-ellipses"
          tone="muted"
          text={t('attendance.officeComment')}
          detail={excuse.comment}
        />
      ) : null}
      <AppText size="caption" tone="muted">
        {dotted([
          t('attendance.sentAt', { when: format.moment(excuse.createdAt) }),
          count > 1 && t('attendance.absenceCount', { count }),
        ])}
      </AppText>
      {excuse.state === 'waiting' && <WithdrawButton withdraw={() => withdrawExcuse(excuse.id)} />}
    </Frame>
  );
}

export function UnsentExcuseCard(props: CardProps<UnsentExcuse>) {
  const { t } = useTranslation();
  const { id, state, progress, errorCode } = props.excuse.item;
  if (state === 'sending') {
    return (
      <Frame {...props}>
        <ProgressBar share={progress} label={t('attendance.sending')} />
      </Frame>
    );
  }
  return (
    <Frame {...props}>
      {state === 'refused' ? (
        <ErrorBanner code={errorCode} onRetry={() => retry(id)} />
      ) : (
        <Banner icon="cloud-offline" tone="warning" text={t('attendance.willSend')}>
          <Button variant="secondary" label={t('common.retry')} onPress={() => retry(id)} />
        </Banner>
      )}
      <WithdrawButton withdraw={() => discard(id)} />
    </Frame>
  );
}
