import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { appLock } from '@/services/appLock';
import { biometrics } from '@/services/biometrics';
import type { Recognition } from '@/types/lock';

/** Returns the way to show the system's prompt, which opens the lock on success. */
export function useBiometrics(): () => Promise<Recognition> {
  const { t } = useTranslation();
  return useCallback(async () => {
    const labels = {
      prompt: t('lock.prompt'),
      cancel: t('common.cancel'),
      password: t('lock.usePassword'),
    };
    const outcome = await biometrics.recognise(labels);
    if (outcome === 'recognised') appLock.open();
    return outcome;
  }, [t]);
}
