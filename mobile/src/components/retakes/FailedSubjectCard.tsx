import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailedSubject } from '@portal/contract/retakes';
import { useFormat } from '@/hooks/useFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { RetakeForm } from './RetakeForm';

type FailedSubjectCardProps = Readonly<{ subject: FailedSubject; feeUzs: number | null }>;

export function FailedSubjectCard({ subject, feeUzs }: FailedSubjectCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [applying, setApplying] = useState(false);
  const semester = t('common.semester', { number: subject.semester });
  return (
    <Card testID="failed-subject">
      <AppText strong>{subject.subjectName}</AppText>
      <AppText size="small" tone="muted">
        {`${semester} · ${t('retakes.score', { score: format.number(subject.score) })}`}
      </AppText>
      {applying ? (
        <RetakeForm
          subjectId={subject.subjectId}
          feeUzs={feeUzs}
          onClose={() => setApplying(false)}
        />
      ) : (
        <Button
          testID="retake-apply"
          label={t('retakes.apply')}
          onPress={() => setApplying(true)}
        />
      )}
    </Card>
  );
}
