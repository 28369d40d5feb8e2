import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  awaitsWork,
  type AssignmentState,
  type AssignmentSummary,
} from '@portal/contract/assignments';
import { DAY } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { useOutbox } from '@/hooks/useOutbox';
import { SUBMISSION_KIND, submissionLane } from '@/services/submissions';
import { AppText } from '../AppText';
import { StatusBadge, type Status } from '../StatusBadge';

const LOOKS = {
  open: { icon: 'create', tone: 'info' },
  overdue: { icon: 'alert-circle', tone: 'bad' },
  submitted: { icon: 'paper-plane', tone: 'muted' },
  graded: { icon: 'checkmark-circle', tone: 'good' },
} as const satisfies Record<AssignmentState, Omit<Status, 'label'>>;

type AssignmentStatusProps = Readonly<{ assignment: AssignmentSummary; now: number }>;

/** The deadline, and under it the state, the time left and the score. */
export function AssignmentStatus({ assignment, now }: AssignmentStatusProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, state, deadline, score, maxScore, late } = assignment;
  const unsent = useOutbox(SUBMISSION_KIND).some(({ lane }) => lane === submissionLane(id));
  const left = Date.parse(deadline) - now;
  return (
    <>
      <AppText size="small">{t('assignments.due', { when: format.moment(deadline) })}</AppText>
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        <StatusBadge
          testID="assignment-state"
          {...LOOKS[state]}
          label={t(`assignments.states.${state}`)}
        />
        {awaitsWork(state) && left >= 0 && (
          <StatusBadge
            icon="time"
            tone={left <= DAY ? 'warning' : 'muted'}
            label={t('assignments.left', { span: format.duration(left) })}
          />
        )}
        {score !== null && (
          <StatusBadge
            icon="ribbon"
            tone="accent"
            label={`${format.number(score)} / ${format.number(maxScore)}`}
          />
        )}
        {late && <StatusBadge icon="time" tone="warning" label={t('assignments.late')} />}
        {unsent && (
          <StatusBadge icon="cloud-upload" tone="warning" label={t('assignments.notSent')} />
        )}
      </View>
    </>
  );
}
