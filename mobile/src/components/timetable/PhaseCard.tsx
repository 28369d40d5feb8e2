import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Phase } from '@/utils/timetable/agenda';
import { Banner } from '../Banner';
import { ListRow } from '../ListRow';
import { BreakCard } from './BreakCard';
import { NowCard } from './NowCard';

const QUIET_ICONS = {
  done: 'checkmark-circle-outline',
  free: 'cafe-outline',
  unknown: 'cloud-offline-outline',
} as const;

/** The top of Today: the lesson in progress, or where the day stands without one. */
export function PhaseCard({ phase }: Readonly<{ phase: Phase }>) {
  const { t } = useTranslation();
  const format = useFormat();
  switch (phase.name) {
    case 'lesson':
      return (
        <>
          {phase.lessons.length > 1 && (
            <Banner
              testID="clash-banner"
              tone="warning"
              icon="git-compare"
              text={t('timetable.clash')}
            />
          )}
          {phase.lessons.map((lesson) => (
            <NowCard key={lesson.id} lesson={lesson} />
          ))}
        </>
      );
    case 'break':
      return <BreakCard after={phase.after} before={phase.before} />;
    case 'before': {
      const title = t('timetable.before', { time: format.time(phase.first.startsAt) });
      return <ListRow testID="day-state" icon="alarm-outline" title={title} />;
    }
    case 'holiday': {
      const name = phase.holiday.name[format.locale];
      return (
        <ListRow
          testID="day-state"
          icon="sparkles-outline"
          title={name}
          detail={t('timetable.free')}
        />
      );
    }
    default:
      return (
        <ListRow
          testID="day-state"
          icon={QUIET_ICONS[phase.name]}
          title={t(`timetable.${phase.name}`)}
        />
      );
  }
}
