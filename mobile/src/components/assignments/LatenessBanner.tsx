import { useTranslation } from 'react-i18next';
import { isPastDeadline, type AssignmentSummary } from '@portal/contract/assignments';
import { Banner } from '../Banner';

type LatenessBannerProps = Readonly<{ assignment: AssignmentSummary; now: number }>;

/** Once the deadline has passed, says what becomes of work that is sent now. */
export function LatenessBanner({ assignment, now }: LatenessBannerProps) {
  const { t } = useTranslation();
  if (!isPastDeadline(assignment, now)) return null;
  return assignment.allowLate ? (
    <Banner tone="warning" icon="time" text={t('assignments.willBeLate')} />
  ) : (
    <Banner tone="muted" icon="lock-closed" text={t('assignments.errors.submission_closed')} />
  );
}
