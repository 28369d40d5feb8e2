import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';

export interface FrameProps extends HeaderProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

/** The ground, safe area and header of a screen whose body does its own scrolling. */
export function ScreenFrame({
  footer,
  testID,
  children,
  ...header
}: Readonly<FrameProps & { children: ReactNode }>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" testID={testID} className="flex-1 bg-background">
      <View
        role="main"
        className="w-full flex-1 self-center"
        style={{
          maxWidth: MAX_CONTENT_WIDTH,
          paddingTop: top,
          paddingBottom: header.tab ? 0 : bottom,
        }}
      >
        <ScreenHeader {...header} />
        <View className="flex-1">{children}</View>
        {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
