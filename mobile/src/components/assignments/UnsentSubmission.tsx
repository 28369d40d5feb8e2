import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { discard, retry } from '@/services/outbox';
import type { OutboxItem } from '@/store/outbox';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorBanner } from '../ErrorBanner';
import { FileRow } from '../FileRow';
import { ProgressBar } from '../ProgressBar';
import { RemoveButton } from '../RemoveButton';

type UnsentSubmissionProps = Readonly<{ item: OutboxItem; onEdit?: () => void }>;

/** A submission in the outbox. Only a refused one can be changed: another may have arrived. */
export function UnsentSubmission({ item, onEdit }: UnsentSubmissionProps) {
  const { t } = useTranslation();
  const action = useAction(() => retry(item.id));
  const { state, body, files, progress, errorCode } = item;
  const stuck = state === 'failed' || state === 'refused';
  const title = t(stuck ? 'assignments.notSent' : 'assignments.sending');
  return (
    <Card testID="unsent-submission">
      <AppText strong>{title}</AppText>
      {stuck ? (
        <ErrorBanner code={action.errorCode ?? errorCode} onRetry={action.run} />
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
          <RemoveButton
            label={t('common.remove')}
            question={t('assignments.discardTitle')}
            consequence={t('assignments.discardHint')}
            remove={() => discard(item.id)}
          />
        </>
      )}
    </Card>
  );
}
