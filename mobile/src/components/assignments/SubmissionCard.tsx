import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Submission } from '@portal/contract/assignments';
import { useFormat } from '@/hooks/useFormat';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FileRow } from '../FileRow';
import { StatusBadge } from '../StatusBadge';

type SubmissionCardProps = Readonly<{ submission: Submission; maxScore: number }>;

export function SubmissionCard({ submission, maxScore }: SubmissionCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { createdAt, late, text, files, score, feedback } = submission;
  return (
    <Card testID="submission">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText strong>{format.moment(createdAt)}</AppText>
        {late && <StatusBadge icon="time" tone="warning" label={t('assignments.late')} />}
      </View>
      {text ? <AppText selectable>{text}</AppText> : null}
      {files.map((file) => (
        <FileRow key={file.url} file={file} />
      ))}
      {(score !== null || Boolean(feedback)) && (
        <View className="gap-1 border-t border-line pt-2">
          <AppText strong tone="accent">
            {score === null
              ? t('assignments.feedback')
              : t('assignments.score', {
                  score: format.number(score),
                  max: format.number(maxScore),
                })}
          </AppText>
          {feedback ? <AppText selectable>{feedback}</AppText> : null}
        </View>
      )}
    </Card>
  );
}
