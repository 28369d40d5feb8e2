import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import type { Brightness } from '@/types/studentId';

// In turn, so that a quick return to the card never takes the raised level for the student's own.
let turn: Promise<unknown> = Promise.resolve();
const inTurn = (step: () => Promise<void>) => void (turn = turn.then(step).catch(() => {}));

/** Android overrides only the app's window. iOS changes the phone's own level. */
export const brightness: Brightness = {
  available: true,
  raise() {
    let before: number | undefined;
    inTurn(async () => {
      if (Platform.OS === 'ios') before = await getBrightnessAsync();
      await setBrightnessAsync(1);
    });
    return () =>
      inTurn(() =>
        before === undefined ? restoreSystemBrightnessAsync() : setBrightnessAsync(before),
      );
  },
};
