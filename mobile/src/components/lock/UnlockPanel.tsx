import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useBiometrics } from '@/hooks/useBiometrics';
import { useLock } from '@/hooks/useLock';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EntryFrame } from '../EntryFrame';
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
    <EntryFrame
      testID="lock-screen"
      icon="lock-closed"
      title={t('lock.title')}
      lead={byPassword ? t('lock.passwordLead') : undefined}
    >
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
    </EntryFrame>
  );
}
