import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLock } from '@/hooks/useLock';
import { shieldSwitcher } from '@/services/switcherShield';
import { UnlockPanel } from './UnlockPanel';

// Hidden, not removed: the screens keep their place, their typed text and a link that opened them.
// In a browser only `visibility` also takes them from the keyboard's reach.
const HIDDEN = {
  opacity: 0,
  pointerEvents: 'none',
  ...(Platform.OS === 'web' && { visibility: 'hidden' }),
} as ViewStyle;

export function LockGate({ children }: Readonly<{ children: ReactNode }>) {
  const { enabled, locked, concealed } = useLock();
  useEffect(() => (enabled ? shieldSwitcher() : undefined), [enabled]);
  useEffect(() => void (locked && Keyboard.dismiss()), [locked]);

  return (
    <View className="flex-1">
      <View
        collapsable={false}
        aria-hidden={concealed}
        className="flex-1"
        style={concealed && HIDDEN}
      >
        {children}
      </View>
      {concealed && (
        <View testID="lock-cover" style={StyleSheet.absoluteFill} className="bg-background">
          {locked && <UnlockPanel />}
        </View>
      )}
    </View>
  );
}
