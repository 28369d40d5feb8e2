import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBiometrics } from '@/hooks/useBiometrics';
import { useLock } from '@/hooks/useLock';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { UnlockByPassword } from './UnlockByPassword';

const MAX_FAILURES = 3;

/** Prompts once each time that the lock falls due, and again on request. */
function useSensor() {
  const { active, round } = useLock();
  const recognise = useBiometrics();
  const [failures, setFailures] = useState(0);
  const spent = failures >= MAX_FAILURES;
  const prompt = useCallback(async () => {
    const outcome = await recognise();
    if (outcome === 'failed') setFailures((count) => count + 1);
    if (outcome === 'password') setFailures(MAX_FAILURES);
  }, [recognise]);

  const promptedRound = useRef(0);
  useEffect(() => {
    if (!active || spent || promptedRound.current === round) return;
    promptedRound.current = round;
    void prompt();
  }, [active, spent, round, prompt]);
  return { failed: failures > 0, spent, prompt };
}

export function UnlockPanel() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const sensor = useSensor();
  const [passwordChosen, setPasswordChosen] = useState(false);
  const byPassword = passwordChosen || sensor.spent;
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // Back leaves the app, and does not reach the screens underneath.
    const leave = () => (BackHandler.exitApp(), true);
    const listener = BackHandler.addEventListener('hardwareBackPress', leave);
    return () => listener.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" testID="lock-screen" className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
      >
        <View role="main" className="w-full max-w-md grow justify-center gap-4 self-center p-4">
          <Card variant="brand" className="py-6">
            <Icon name="lock-closed" size={40} tone="on-brand" />
            <AppText size="title" tone="on-brand" role="heading">
              {t('lock.title')}
            </AppText>
            {byPassword && <AppText tone="on-brand-muted">{t('lock.passwordLead')}</AppText>}
          </Card>
          {sensor.failed && !byPassword && (
            <Banner tone="bad" icon="alert-circle" text={t('lock.notRecognised')} />
          )}
          {byPassword && <UnlockByPassword />}
          {!sensor.spent && (
            <Button
              testID="unlock-button"
              variant={byPassword ? 'text' : 'primary'}
              icon="finger-print"
              label={t('lock.useSensor')}
              onPress={sensor.prompt}
            />
          )}
          {!byPassword && (
            <Button
              testID="use-password-button"
              variant="text"
              label={t('lock.usePassword')}
              onPress={() => setPasswordChosen(true)}
            />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
