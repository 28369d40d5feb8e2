import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ShieldSwitcher } from '@/types/lock';

const FULL_BLUR = 1;
const TAG = 'app-lock';

/** Android takes its picture before the app hears of leaving, so there screenshots are blocked. */
export const shieldSwitcher: ShieldSwitcher = () => {
  const isIos = Platform.OS === 'ios';
  const start = isIos
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : preventScreenCaptureAsync(TAG);
  const stop = () => (isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(TAG));
  start.catch(() => {});
  return () => void stop().catch(() => {});
};
