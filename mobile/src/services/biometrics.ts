import {
  authenticateAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { Biometrics, Recognition } from '@/types/lock';

const MEANINGS: Partial<Record<LocalAuthenticationError, Recognition>> = {
  user_cancel: 'dismissed',
  system_cancel: 'dismissed',
  app_cancel: 'dismissed',
  user_fallback: 'password',
  lockout: 'password',
  not_available: 'password',
  not_enrolled: 'password',
  passcode_not_set: 'password',
};

export const biometrics: Biometrics = {
  isSetUp: () => isEnrolledAsync().catch(() => false),
  recognise: ({ prompt, cancel, password }) =>
    authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      fallbackLabel: password,
      // The fallback is the university's password, not the phone's code.
      disableDeviceFallback: true,
    }).then(
      (result) => (result.success ? 'recognised' : (MEANINGS[result.error] ?? 'failed')),
      () => 'password',
    ),
};
