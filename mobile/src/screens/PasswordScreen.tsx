import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  passwordChangeSchema,
  type PasswordChange,
} from '@portal/contract/accounts';
import { okSchema } from '@portal/contract/common';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormField } from '@/components/FormField';
import { PasswordField } from '@/components/PasswordField';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { request } from '@/services/session';

export function PasswordScreen() {
  const { t } = useTranslation();
  const [changed, setChanged] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const change = useAction(async (body: PasswordChange) => {
    await request({ method: 'POST', path: '/auth/password', body }, okSchema);
    setChanged(true);
  });
  const submit = () => void handleSubmit((body) => change.run(body))();
  const title = t('settings.password.title');

  if (changed) {
    return (
      <Screen title={title}>
        <Banner tone="good" icon="checkmark-circle" text={t('settings.password.changed')} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <FormField
        as={PasswordField}
        control={control}
        name="currentPassword"
        testID="current-password"
        label={t('settings.password.current')}
        invalidText={t('signIn.passwordMissing')}
      />
      <FormField
        as={PasswordField}
        control={control}
        name="newPassword"
        testID="new-password"
        label={t('settings.password.new')}
        invalidText={t('settings.password.tooShort', {
          min: PASSWORD_MIN_LENGTH,
          max: PASSWORD_MAX_LENGTH,
        })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <ErrorBanner code={change.errorCode} />
      <Button testID="save-password" label={title} busy={change.busy} onPress={submit} />
    </Screen>
  );
}
