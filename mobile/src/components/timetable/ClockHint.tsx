import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useClockTrust, useNow } from '@/hooks/useNow';
import { Banner } from '../Banner';

export function ClockHint() {
  const { t } = useTranslation();
  const trust = useClockTrust();
  if (trust === 'good') return null;
  return (
    <Banner
      testID="clock-hint"
      icon="time"
      tone={trust === 'phoneWrong' ? 'info' : 'warning'}
      text={t(`timetable.clock.${trust}`)}
      detail={t(`timetable.clock.${trust}Detail`)}
    />
  );
}

/** Inside a line of text: "10:30 university time". */
export function UniversityTime() {
  const { t } = useTranslation();
  return t('timetable.clock.universityTime', { time: useFormat().time(useNow()) });
}
