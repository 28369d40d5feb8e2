import { Stack } from 'expo-router';
import { Portal } from 'react-native-paper';
import { useStackOptions } from '@/hooks/useStackOptions';
import { LockGate } from '../lock/LockGate';
import { Errands } from './Errands';

export function StudentLayout() {
  const options = useStackOptions();
  return (
    <>
      <Errands />
      <LockGate>
        <Portal.Host>
          <Stack screenOptions={options} />
        </Portal.Host>
      </LockGate>
    </>
  );
}
