import { useTranslation } from 'react-i18next';
import { MINUTE } from '@portal/contract/time';
import { useNow } from '@/hooks/useNow';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const NUMBER = /(\d+)/;
const TALL_LINE = { lineHeight: 42 };

type TimeLeftProps = Readonly<{ from: number; until: number }>;

/** The only part of the Now card that redraws each minute. */
export function TimeLeft({ from, until }: TimeLeftProps) {
  const { t } = useTranslation();
  const now = useNow();
  const text = t('timetable.minutesLeft', {
    count: Math.max(1, Math.ceil((until - now) / MINUTE)),
  });
  // The number's place in the phrase differs by language.
  const [before, number, after] = text.split(NUMBER);
  return (
    <>
      <AppText tone="on-brand" testID="time-left" style={TALL_LINE}>
        {before}
        <AppText size="display" tone="on-brand" tabular maxFontSizeMultiplier={1.5}>
          {number}
        </AppText>
        {after}
      </AppText>
      <ProgressBar tone="on-brand" share={(now - from) / (until - from)} label={text} />
    </>
  );
}
