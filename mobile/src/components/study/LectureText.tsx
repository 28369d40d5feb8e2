import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSetting } from '@/hooks/useAppState';
import type { SavedPlace } from '@/hooks/useProgress';
import { useReadingPlace } from '@/hooks/useReadingPlace';
import { blocksOf } from '@/utils/markdown';
import { TopFirst } from '../TopFirst';
import { MarkdownBlock } from './MarkdownBlock';

const BLOCKS_IN_VIEW = 8;

export default function LectureText({
  body,
  place,
}: Readonly<{ body: string; place: SavedPlace }>) {
  const size = useSetting('readerSize');
  const blocks = useMemo(() => blocksOf(body), [body]);
  const { scrollProps, onBlockLayout } = useReadingPlace(blocks.length, place);
  const [opensAt] = useState(place.currentPlace().pagePos - 1);
  return (
    <ScrollView
      {...scrollProps}
      testID="lecture"
      tabIndex={0}
      // The place is kept by `useReadingPlace`, which a browser's own anchoring would mislead.
      className="web:[overflow-anchor:none]"
      contentContainerClassName="px-4 pb-4"
    >
      <TopFirst count={opensAt + BLOCKS_IN_VIEW}>
        {blocks.map((token, index) => (
          <View key={index} onLayout={onBlockLayout(index)} className="py-2">
            <MarkdownBlock token={token} size={size} />
          </View>
        ))}
      </TopFirst>
    </ScrollView>
  );
}
