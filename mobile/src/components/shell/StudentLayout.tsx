import { Stack } from 'expo-router';
import { useDeferredValue } from 'react';
import { Portal } from 'react-native-paper';
import { useStackOptions } from '@/hooks/useStackOptions';
import { LockGate } from '../lock/LockGate';
import { Errands } from './Errands';

export function StudentLayout() {
  const options = useStackOptions();
  // The first screen is drawn before the errands read and check their copies.
  const drawn = useDeferredValue(true, false);
  return (
    <>
      {drawn && <Errands />}
      <LockGate>
        <Portal.Host>
          <Stack screenOptions={options} />
        </Portal.Host>
      </LockGate>
    </>
  );
}
