import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';

const SNAP_POINTS = ['86%'];

type SheetProps = Readonly<{
  label: string;
  onClose: () => void;
  testID?: string;
  /** Scrolling content goes in a BottomSheetScrollView. */
  children: ReactNode;
}>;

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

const Ground = ({ style }: BottomSheetBackgroundProps) => (
  <View pointerEvents="none" style={style} className="rounded-t-sheet bg-sheet" />
);

const Handle = () => (
  <View className="items-center py-2.5">
    <View className="h-1 w-28 rounded-full bg-on-brand/50" />
  </View>
);

/** A burgundy bottom sheet over the whole app, open for as long as it is mounted. */
export function Sheet({ label, onClose, testID, children }: SheetProps) {
  const { top } = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true));
    return () => listener.remove();
  }, [onClose]);

  return (
    <Portal>
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS}
          topInset={top}
          style={{ marginHorizontal }}
          enableDynamicSizing={false}
          enablePanDownToClose
          overDragResistanceFactor={0}
          activeOffsetY={[-8, 8]}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Ground}
          handleComponent={Handle}
        >
          <View role="dialog" aria-modal aria-label={label} testID={testID} className="flex-1">
            {children}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Portal>
  );
}
