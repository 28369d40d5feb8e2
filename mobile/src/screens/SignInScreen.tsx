import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loginSchema } from '@portal/contract/accounts';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { LanguagePicker } from '@/components/LanguagePicker';
import { PasswordField } from '@/components/PasswordField';
import { useAction } from '@/hooks/useAction';
import { useAppState } from '@/hooks/useAppState';
import { signIn } from '@/services/account';

export function SignInScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const expiredLogin = useAppState((state) => state.account.expiredLogin);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { login: expiredLogin ?? '', password: '' },
  });
  const attempt = useAction(signIn);
  const submit = () => void handleSubmit((login) => attempt.run(login))();

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
      >
        <View role="main" className="w-full max-w-md grow justify-center gap-4 self-center p-4">
          <Card variant="brand" className="py-6">
            <Icon name="school" size={40} tone="on-brand" />
            <AppText size="title" tone="on-brand" role="heading">
              {t('signIn.title')}
            </AppText>
            <AppText tone="on-brand-muted">{t('signIn.lead')}</AppText>
          </Card>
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
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
