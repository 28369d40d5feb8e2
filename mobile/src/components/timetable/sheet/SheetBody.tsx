import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/constants/layout';

export function SheetBody({ children }: Readonly<{ children: ReactNode }>) {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_PADDING;
  return (
    <BottomSheetScrollView tabIndex={0}>
      <View className="gap-2.5 px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
