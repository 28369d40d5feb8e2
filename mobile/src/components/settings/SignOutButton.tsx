import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasUnsentWork, signOut } from '@/services/account';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

export function SignOutButton() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<{ unsent: boolean }>();
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        testID="sign-out-button"
        label={t('settings.signOut')}
        onPress={async () => setQuestion({ unsent: await hasUnsentWork() })}
      />
      <ConfirmDialog
        destructive
        open={question !== undefined}
        title={t('settings.signOutTitle')}
        message={t(question?.unsent ? 'settings.signOutUnsent' : 'settings.signOutClears')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut}
        onCancel={() => setQuestion(undefined)}
      />
    </>
  );
}
