import { useTranslation } from 'react-i18next';
import { MINUTE } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const NUMBER = /(\d+)/;
/** A lesson counts down in minutes; a free afternoon would read as 240 of them. */
const MOST_MINUTES = 90;
const TALL_LINE = { lineHeight: 42 };

type TimeLeftProps = Readonly<{ from: number; until: number }>;

/** The only part of the Now card that redraws each minute. */
export function TimeLeft({ from, until }: TimeLeftProps) {
  const { t } = useTranslation();
  const now = useNow();
  const format = useFormat();
  const count = Math.max(1, Math.ceil((until - now) / MINUTE));
  const span = count > MOST_MINUTES ? format.duration(until - now) : t('common.minutes', { count });
  const text = t('timetable.timeLeft', { span });
  return (
    <>
      <AppText tone="on-brand" testID="time-left" style={TALL_LINE}>
        {text.split(NUMBER).map((part, index) =>
          NUMBER.test(part) ? (
            <AppText key={index} size="display" tone="on-brand" maxFontSizeMultiplier={1.5}>
              {part}
            </AppText>
          ) : (
            part
          ),
        )}
      </AppText>
      <ProgressBar tone="on-brand" share={(now - from) / (until - from)} label={text} />
    </>
  );
}
