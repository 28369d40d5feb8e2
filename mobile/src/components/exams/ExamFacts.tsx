import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAhead, type Exam, type ExamState } from '@portal/contract/exams';
import { SECOND } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/utils/dotted';
import { stateAt } from '@/utils/exams';
import { AppText } from '../AppText';
import { StatusBadge, type Status } from '../StatusBadge';

const LOOKS: Record<ExamState | NonNullable<Exam['obstacle']>, Omit<Status, 'label'>> = {
  scheduled: { icon: 'time-outline', tone: 'info' },
  open: { icon: 'play-circle', tone: 'good' },
  inProgress: { icon: 'create-outline', tone: 'accent' },
  submitted: { icon: 'hourglass-outline', tone: 'muted' },
  graded: { icon: 'ribbon', tone: 'accent' },
  voided: { icon: 'ban', tone: 'bad' },
  missed: { icon: 'close-circle', tone: 'bad' },
  cancelled: { icon: 'close-circle', tone: 'muted' },
  barred: { icon: 'ban', tone: 'bad' },
  locked: { icon: 'lock-closed', tone: 'bad' },
  noPhoto: { icon: 'person-circle-outline', tone: 'warning' },
};

/** When and where an exam is, and how it stands. */
export function ExamFacts({ exam, now }: Readonly<{ exam: Exam; now: number }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const state = stateAt(exam, now);
  const start = Date.parse(exam.startsAt);
  const length = exam.durationSec * SECOND;
  const when = exam.isMock
    ? t('exams.until', { when: format.moment(exam.closesAt) })
    : `${format.dayTitle(format.dayOf(start))}\n${format.timeSpan(start, start + length)}`;
  const details = [
    exam.isMock && t('exams.mock'),
    exam.isRetake && t('exams.retake'),
    t(exam.isOnline ? 'exams.online' : 'exams.onPaper'),
    exam.room && t('exams.room', { room: exam.room }),
    exam.isMock && format.duration(length),
  ];
  const label = t(`exams.state.${state}`, {
    time: format.duration(start - now),
    score: format.number(exam.result ?? 0),
  });
  const obstacle = isAhead(state) ? exam.obstacle : null;
  return (
    <>
      <AppText size="small">{when}</AppText>
      <AppText size="small" tone="muted">
        {dotted(details)}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        {!(obstacle && state === 'open') && (
          <StatusBadge testID="exam-state" label={label} {...LOOKS[state]} />
        )}
        {obstacle && <StatusBadge label={t(`exams.obstacle.${obstacle}`)} {...LOOKS[obstacle]} />}
      </View>
    </>
  );
}
