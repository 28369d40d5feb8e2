import { useTranslation } from 'react-i18next';
import { placeOf } from '@portal/contract/timetable';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/utils/dotted';
import { moveBetween } from '@/utils/timetable/agenda';
import type { TimedLesson } from '@/utils/timetable/schedule';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeading } from './CardHeading';
import { Fact } from './Fact';
import { TimeLeft } from './TimeLeft';

type BreakCardProps = Readonly<{ after: TimedLesson; before: TimedLesson }>;

export function BreakCard({ after, before }: BreakCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const length = format.duration(before.startsAt - after.endsAt);
  const move = moveBetween(after, before);
  const place = move === 'building' ? placeOf(before) : before.room;
  return (
    <Card variant="brand" testID="break-card">
      <CardHeading label={t('timetable.now')} tone="on-brand">
        <AppText size="caption" strong tone="on-brand">
          {format.timeSpan(after.endsAt, before.startsAt)}
        </AppText>
      </CardHeading>
      <AppText size="title" tone="on-brand">
        {dotted([t('timetable.break'), length])}
      </AppText>
      {move && (
        <Fact
          icon={move === 'stay' ? 'location' : 'walk'}
          tone={move === 'building' ? 'on-brand-warning' : 'on-brand'}
        >
          {t(`timetable.move.${move}`, { place })}
        </Fact>
      )}
      <TimeLeft from={after.endsAt} until={before.startsAt} />
    </Card>
  );
}
