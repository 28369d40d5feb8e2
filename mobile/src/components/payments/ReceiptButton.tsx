import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { openStoredFile } from '@/services/uploads';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';

export function ReceiptButton({ url }: Readonly<{ url: string }>) {
  const { t } = useTranslation();
  const opening = useAction(openStoredFile);
  return (
    <>
      <Button
        testID="open-receipt"
        icon="receipt"
        label={t('payments.openReceipt')}
        busy={opening.busy}
        onPress={() => opening.run(url)}
      />
      <ErrorBanner code={opening.errorCode} />
    </>
  );
}
