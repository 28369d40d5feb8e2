import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/constants/layout';

type SheetBodyProps = Readonly<{
  /** When it changes, the content goes back to its top. */
  scrollKey?: string;
  children: ReactNode;
}>;

export function SheetBody({ scrollKey, children }: SheetBodyProps) {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const shownKey = useRef(scrollKey);
  useEffect(() => {
    if (shownKey.current === scrollKey) return;
    shownKey.current = scrollKey;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_PADDING;
  return (
    <BottomSheetScrollView ref={scroller} tabIndex={0}>
      <View className="gap-2.5 px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
