import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Retake } from '@portal/contract/retakes';
import { useFormat } from '@/hooks/useFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { StatusBadge } from '../StatusBadge';

const LOOKS = {
  submitted: { icon: 'hourglass', tone: 'info' },
  approved: { icon: 'card', tone: 'warning' },
  rejected: { icon: 'close', tone: 'bad' },
  paid: { icon: 'checkmark', tone: 'good' },
} as const;

export function RetakeCard({ retake }: Readonly<{ retake: Retake }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { subjectName, state, comment, createdAt, invoiceId, examId } = retake;
  const label = state === 'paid' && !invoiceId ? 'free' : state;
  return (
    <Card testID="retake-card">
      <AppText strong>{subjectName}</AppText>
      <AppText size="small" tone="muted">
        {t('retakes.applied', { date: format.day(format.dayOf(createdAt), 'withYear') })}
      </AppText>
      <StatusBadge {...LOOKS[state]} label={t(`retakes.states.${label}`)} testID="retake-state" />
      {comment ? <AppText size="small">{t('retakes.comment', { comment })}</AppText> : null}
      {!examId && (
        <AppText size="small" tone="muted">
          {t(`retakes.next.${state}`)}
        </AppText>
      )}
      {state === 'approved' && (
        <Button
          testID="retake-pay"
          label={t('retakes.pay')}
          onPress={() => router.push(`/invoice/${invoiceId}`)}
        />
      )}
      {examId && (
        <Button
          testID="retake-exam"
          variant="secondary"
          label={t('retakes.openExam')}
          onPress={() => router.push(`/exam/${examId}`)}
        />
      )}
    </Card>
  );
}
