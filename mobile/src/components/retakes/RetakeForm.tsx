import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_RETAKE_NOTE_LENGTH, retakeSchema } from '@portal/contract/retakes';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useMoney } from '@/hooks/useMoney';
import { request } from '@/services/session';
import { refreshTopics } from '@/store';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { TextField } from '../TextField';

const draftSchema = z.string();

type RetakeFormProps = Readonly<{ subjectId: string; feeUzs: number | null; onClose: () => void }>;

export function RetakeForm({ subjectId, feeUzs, onClose }: RetakeFormProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const { draft: note, change, clear } = useDraft(`retake/${subjectId}`, draftSchema, '');
  const sending = useAction(async () => {
    try {
      await request({ method: 'POST', path: '/retakes', body: { subjectId, note } }, retakeSchema);
      await clear();
    } finally {
      // After a refusal too: an earlier try may have arrived though its reply was lost.
      await refreshTopics(['retakes']);
    }
  });
  if (note === undefined) return null;

  return (
    <>
      <TextField
        testID="retake-note"
        multiline
        label={t('retakes.note')}
        maxLength={MAX_RETAKE_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => change(() => text)}
      />
      {feeUzs ? (
        <AppText size="small">{t('retakes.fee', { amount: money(feeUzs) })}</AppText>
      ) : null}
      <ErrorBanner code={sending.errorCode} />
      <Button
        testID="retake-send"
        label={t('retakes.send')}
        busy={sending.busy}
        onPress={sending.run}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
