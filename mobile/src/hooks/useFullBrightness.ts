import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { brightness } from '@/services/brightness';
import { useLock } from './useLock';

/** Keeps the screen at its brightest for as long as the student can see this one. */
export function useFullBrightness(wanted: boolean): void {
  const { active, concealed } = useLock();
  const visible = wanted && active && !concealed;
  useFocusEffect(useCallback(() => (visible ? brightness.raise() : undefined), [visible]));
}
