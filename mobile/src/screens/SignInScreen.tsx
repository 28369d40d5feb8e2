import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { loginSchema } from '@portal/contract/accounts';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EntryFrame } from '@/components/EntryFrame';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormField } from '@/components/FormField';
import { LanguagePicker } from '@/components/LanguagePicker';
import { PasswordField } from '@/components/PasswordField';
import { useAction } from '@/hooks/useAction';
import { useAppState } from '@/hooks/useAppState';
import { signIn } from '@/services/account';

export function SignInScreen() {
  const { t } = useTranslation();
  const expiredLogin = useAppState((state) => state.account.expiredLogin);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { login: expiredLogin ?? '', password: '' },
  });
  const attempt = useAction(signIn);
  const submit = () => void handleSubmit((login) => attempt.run(login))();

  return (
    <EntryFrame icon="school" title={t('signIn.title')} lead={t('signIn.lead')}>
      <LanguagePicker />
      {expiredLogin ? <Banner tone="info" icon="time" text={t('signIn.expired')} /> : null}
      <FormField
        control={control}
        name="login"
        testID="login-input"
        label={t('signIn.login')}
        invalidText={t('signIn.loginMissing')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        as={PasswordField}
        control={control}
        name="password"
        testID="password-input"
        label={t('signIn.password')}
        invalidText={t('signIn.passwordMissing')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner code={attempt.errorCode} />
      <Button
        testID="sign-in-button"
        label={t('signIn.submit')}
        busy={attempt.busy}
        onPress={submit}
      />
      <AppText size="small" tone="muted" className="text-center">
        {t('signIn.forgot')}
      </AppText>
    </EntryFrame>
  );
}
