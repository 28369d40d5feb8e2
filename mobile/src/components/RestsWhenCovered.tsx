import { useIsFocused } from 'expo-router';
import { Activity, Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';

function InBrowser({ children }: Readonly<{ children: ReactNode }>) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

/**
 * Goes around a FlashList. In a browser the rows of a covered screen measure zero, so the list
 * would draw every one of them and lose its place.
 */
export const RestsWhenCovered = Platform.OS === 'web' ? InBrowser : Fragment;
