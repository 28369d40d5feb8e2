import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { discard, retry } from '@/services/outbox';
import type { OutboxItem } from '@/store/outbox';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorBanner } from '../ErrorBanner';
import { FileRow } from '../FileRow';
import { ProgressBar } from '../ProgressBar';

type UnsentSubmissionProps = Readonly<{ item: OutboxItem; onEdit?: () => void }>;

/** A submission in the outbox. Only a refused one can be changed: another may have arrived. */
export function UnsentSubmission({ item, onEdit }: UnsentSubmissionProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const action = useAction((act: typeof retry) => act(item.id));
  const { state, body, files, progress, errorCode } = item;
  const stuck = state === 'failed' || state === 'refused';
  const title = t(stuck ? 'assignments.notSent' : 'assignments.sending');
  return (
    <Card testID="unsent-submission">
      <AppText strong>{title}</AppText>
      {stuck ? (
        <ErrorBanner code={action.errorCode ?? errorCode} onRetry={() => action.run(retry)} />
      ) : (
        <ProgressBar testID="upload-progress" share={progress} label={title} />
      )}
      {body.text ? <AppText selectable>{String(body.text)}</AppText> : null}
      {files.map(({ key, name, sizeBytes }) => (
        <FileRow key={key} file={{ name, sizeBytes }} />
      ))}
      {state === 'refused' && (
        <>
          {onEdit && <Button variant="secondary" label={t('assignments.edit')} onPress={onEdit} />}
          <Button variant="danger" label={t('common.remove')} onPress={() => setAsking(true)} />
          <ConfirmDialog
            open={asking}
            destructive
            title={t('assignments.discardTitle')}
            message={t('assignments.discardHint')}
            confirmLabel={t('common.remove')}
            onConfirm={() => action.run(discard)}
            onCancel={() => setAsking(false)}
          />
        </>
      )}
    </Card>
  );
}
