import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { CachedRead } from '@/hooks/useCachedRead';
import { useScrolling } from '@/hooks/useScrolling';
import { ReadStatus } from './ReadStatus';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

type ScreenProps = Readonly<
  FrameProps & {
    /** Adds its loading, error and "Last updated" states, and pull to refresh. */
    read?: CachedRead<unknown>;
    /** When it changes, the content starts afresh from its top. */
    scrollKey?: string;
    children?: ReactNode;
  }
>;

/** A scrolling screen. */
export function Screen({ read, scrollKey, children, ...frame }: ScreenProps) {
  return (
    <ScreenFrame {...frame}>
      <ScrollView key={scrollKey} {...useScrolling(frame.tab, read)} tabIndex={0}>
        <View className="gap-2.5">
          {read && <ReadStatus read={read} />}
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
