import {
  addScreenshotListener,
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import JailMonkey from 'jail-monkey';
import { Platform } from 'react-native';
import type { ExamGuard } from '@/types/exams';
import { newId } from './newId';

export const examGuard: ExamGuard = {
  device: () => ({
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    rooted: JailMonkey.isJailBroken(),
  }),

  async blockCapture(onScreenshot) {
    // Capture stays blocked while any key is held, so a late release cannot undo a newer block.
    const key = `exam ${newId()}`;
    await preventScreenCaptureAsync(key);
    // Android refuses the screenshot outright; iOS takes a blank one, and says so.
    const listener = Platform.OS === 'ios' ? addScreenshotListener(onScreenshot) : undefined;
    return () => {
      listener?.remove();
      void allowScreenCaptureAsync(key);
    };
  },
};
