import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_MAX_LENGTH } from '@portal/contract/accounts';
import { okSchema } from '@portal/contract/common';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { appLock } from '@/services/appLock';
import { request } from '@/services/session';
import { Button } from '../Button';
import { PasswordField } from '../PasswordField';

async function unlockWith(password: string): Promise<void> {
  await request({ method: 'POST', path: '/auth/confirm', body: { password } }, okSchema);
  appLock.open();
}

export function UnlockByPassword() {
  const { t } = useTranslation();
  const format = useFormat();
  const [password, setPassword] = useState('');
  const attempt = useAction(unlockWith);
  const submit = () => void (password && attempt.run(password));
  return (
    <>
      <PasswordField
        testID="lock-password-input"
        label={t('signIn.password')}
        value={password}
        onChangeText={setPassword}
        maxLength={PASSWORD_MAX_LENGTH}
        error={attempt.errorCode && format.error(attempt.errorCode)}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        testID="lock-password-button"
        label={t('lock.unlock')}
        busy={attempt.busy}
        disabled={!password}
        onPress={submit}
      />
    </>
  );
}
