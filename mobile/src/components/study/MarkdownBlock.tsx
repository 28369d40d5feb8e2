import type { MarkedToken, Token, Tokens } from 'marked';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { shownTokens } from '@/utils/markdown';
import { AppText } from '../AppText';
import { MarkdownLine, MONOSPACE, textStyleOf } from './MarkdownLine';

const HEADING_SCALES = [1.45, 1.25, 1.1];
const COLUMN_EMS = 8;
/** Quotes and lists nested deeper than this are shown as they were typed. */
const MAX_DEPTH = 8;

type BlockProps<Kind = MarkedToken> = Readonly<{ token: Kind; size: number; depth?: number }>;

const children = (tokens: readonly Token[], size: number, depth: number) =>
  shownTokens(tokens).map((token, index) => (
    <MarkdownBlock key={index} token={token} size={size} depth={depth + 1} />
  ));

function List({ token, size, depth = 0 }: BlockProps<Tokens.List>) {
  const markerOf = ({ task, checked }: Tokens.ListItem, index: number) => {
    if (task) return checked ? '☑' : '☐';
    return token.ordered ? `${Number(token.start) + index}.` : '•';
  };
  return (
    <View role="list" className="gap-1">
      {token.items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <AppText style={textStyleOf(size)}>{markerOf(item, index)}</AppText>
          <View className="flex-1 gap-1">{children(item.tokens, size, depth)}</View>
        </View>
      ))}
    </View>
  );
}

function Table({ token, size }: BlockProps<Tokens.Table>) {
  return (
    <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
      <View className="grow">
        {[token.header, ...token.rows].map((cells, row) => (
          <View key={row} className="flex-row border-b border-line">
            {cells.map(({ tokens }, column) => (
              <View key={column} className="grow py-2 pr-3" style={{ width: size * COLUMN_EMS }}>
                <MarkdownLine tokens={tokens} size={size} strong={row === 0} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export const MarkdownBlock = memo(function MarkdownBlock({ token, size, depth = 0 }: BlockProps) {
  const asTyped = <AppText style={textStyleOf(size)}>{token.raw.trim()}</AppText>;
  if (depth > MAX_DEPTH) return asTyped;
  switch (token.type) {
    case 'heading': {
      const scaled = Math.round(size * (HEADING_SCALES[token.depth - 1] ?? 1));
      return <MarkdownLine heading tokens={token.tokens} size={scaled} />;
    }
    case 'paragraph':
    case 'text':
      return <MarkdownLine tokens={token.tokens ?? [token]} size={size} />;
    case 'list':
      return <List token={token} size={size} depth={depth} />;
    case 'table':
      return <Table token={token} size={size} />;
    case 'blockquote':
      return (
        <View className="gap-2 border-l-4 border-accent pl-3">
          {children(token.tokens, size, depth)}
        </View>
      );
    case 'code':
      return (
        <ScrollView horizontal tabIndex={0} className="rounded-row bg-surface">
          <AppText className="p-3" style={[textStyleOf(size), MONOSPACE]}>
            {token.text}
          </AppText>
        </ScrollView>
      );
    case 'hr':
      return <View className="h-px bg-line" />;
    default:
      return asTyped;
  }
});
