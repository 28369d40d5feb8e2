import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { CachedRead } from '@/hooks/useCachedRead';
import { useDrawAhead } from '@/hooks/useDrawAhead';
import { useScrolling } from '@/hooks/useScrolling';
import { ReadStatus } from './ReadStatus';
import { RestsWhenCovered } from './RestsWhenCovered';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

// The list would otherwise hold its place when a banner or a new row appears above it.
const NEW_ROWS_PUSH_DOWN = { disabled: true };

type ListScreenProps<Item> = Readonly<
  FrameProps & {
    read: CachedRead<unknown>;
    /** Undefined until the read has data, so that a list that has not loaded never looks empty. */
    items: readonly Item[] | undefined;
    keyOf: (item: Item) => string;
    renderItem: (item: Item) => ReactElement;
    empty: ReactElement;
    above?: ReactNode;
    below?: ReactElement | null;
    onEndReached?: () => void;
  }
>;

const Gap = () => <View className="h-2.5" />;

/** A screen for a list that can grow long. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { read, items, keyOf, renderItem, empty, above, below, onEndReached, ...frame } = props;
  return (
    <ScreenFrame {...frame}>
      <RestsWhenCovered>
        <FlashList
          {...useScrolling(frame.tab, read)}
          {...useDrawAhead(Boolean(items?.length))}
          tabIndex={0}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderItem(item)}
          onEndReached={onEndReached}
          maintainVisibleContentPosition={NEW_ROWS_PUSH_DOWN}
          ItemSeparatorComponent={Gap}
          ListEmptyComponent={items && empty}
          ListFooterComponent={below}
          ListHeaderComponent={
            <View className="gap-2.5 pb-2.5">
              <ReadStatus read={read} />
              {above}
            </View>
          }
        />
      </RestsWhenCovered>
    </ScreenFrame>
  );
}
