import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING, TAB_BAR_CLEARANCE } from '@/constants/layout';
import type { CachedRead } from './useCachedRead';

/** The props that a screen's scroll view or list needs: padding, and pull to refresh. */
export function useScrolling(tab: boolean | undefined, read: CachedRead<unknown> | undefined) {
  const { bottom } = useSafeAreaInsets();
  const accent = useTheme().colors.primary;
  const [pulling, setPulling] = useState(false);
  const pull = () => {
    setPulling(true);
    void read?.refresh().finally(() => setPulling(false));
  };
  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: 4,
      paddingBottom: tab ? TAB_BAR_CLEARANCE + bottom : SCREEN_PADDING,
    },
    refreshControl: read && (
      <RefreshControl refreshing={pulling} onRefresh={pull} tintColor={accent} colors={[accent]} />
    ),
  };
}
