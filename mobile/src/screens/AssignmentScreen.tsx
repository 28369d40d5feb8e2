import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { acceptsWork, asOf, awaitsWork } from '@portal/contract/assignments';
import { AppText } from '@/components/AppText';
import { AssignmentStatus } from '@/components/assignments/AssignmentStatus';
import { LatenessBanner } from '@/components/assignments/LatenessBanner';
import { SubmissionCard } from '@/components/assignments/SubmissionCard';
import { UnsentSubmission } from '@/components/assignments/UnsentSubmission';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FileRow } from '@/components/FileRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useNow } from '@/hooks/useNow';
import { useOutbox } from '@/hooks/useOutbox';
import { SUBMISSION_KIND, submissionLane } from '@/services/submissions';
import { submissionDraftName } from '@/storage/submissionDraft';
import { assignmentRead } from '@/store/reads/assignments';

export function AssignmentScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useCachedRead(assignmentRead(id));
  const assignment = read.data && asOf(read.data, now);
  const history = assignment?.submissions ?? [];
  const unsent = useOutbox(SUBMISSION_KIND).filter(
    (item) =>
      item.lane === submissionLane(id) && !history.some((sent) => sent.clientId === item.id),
  );
  const accepting = assignment !== undefined && acceptsWork(assignment, now);
  const hasDraft = useHasDraft(submissionDraftName(id));
  const nextStep = hasDraft ? 'continueDraft' : history.length > 0 ? 'submitAgain' : 'submit';

  return (
    <Screen
      testID="assignment-screen"
      title={assignment?.title ?? t('assignments.assignment')}
      subtitle={assignment?.subjectName}
      read={read}
      footer={
        accepting &&
        unsent.length === 0 && (
          <Button
            testID="open-editor"
            variant={nextStep === 'submitAgain' ? 'secondary' : 'primary'}
            label={t(`assignments.${nextStep}`)}
            onPress={() => router.push(`/submit/${id}`)}
          />
        )
      }
    >
      {unsent.map((item) => (
        <UnsentSubmission
          key={item.id}
          item={item}
          onEdit={accepting ? () => router.push(`/submit/${id}?refused=${item.id}`) : undefined}
        />
      ))}
      {assignment && (
        <>
          <Card>
            <AssignmentStatus assignment={assignment} now={now} />
            {assignment.brief ? <AppText selectable>{assignment.brief}</AppText> : null}
            <AppText size="small" tone="muted">
              {t('assignments.maxScore', { max: format.number(assignment.maxScore) })}
            </AppText>
            {assignment.attachments.map((file) => (
              <FileRow key={file.url} file={file} />
            ))}
          </Card>
          {awaitsWork(assignment.state) && <LatenessBanner assignment={assignment} now={now} />}
          <SectionTitle>{t('assignments.history')}</SectionTitle>
          {history.length === 0 && <AppText tone="muted">{t('assignments.noHistory')}</AppText>}
          {history.map((sent) => (
            <SubmissionCard key={sent.id} submission={sent} maxScore={assignment.maxScore} />
          ))}
        </>
      )}
    </Screen>
  );
}
