import { decodeHTMLStrict } from 'entities';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { Linking, Platform, View, type TextStyle } from 'react-native';
import { openStoredFile } from '@/services/uploads';
import { imagesIn, isSafeLink, isStoredFile, shownTokens } from '@/utils/markdown';
import { AppText, type AppTextProps } from '../AppText';
import { LectureImage } from './LectureImage';

const LINE_SPACING = 1.55;
const LINE_BREAK = /^<br\s*\/?>$/i;
export const MONOSPACE = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' };

export const textStyleOf = (size: number): TextStyle => ({
  fontSize: size,
  lineHeight: Math.round(size * LINE_SPACING),
});

type Look = Pick<AppTextProps, 'strong' | 'tone'> & { style: TextStyle };

const openLink = (href: string) =>
  void (isStoredFile(href) ? openStoredFile(href) : Linking.openURL(href)).catch(() => {});

function Span({ token, look }: Readonly<{ token: MarkedToken; look: Look }>): ReactNode {
  const styled = (style: TextStyle) => ({ ...look, style: { ...look.style, ...style } });
  const nested = (inner: Look, props?: AppTextProps) => (
    <AppText {...inner} {...props}>
      {'tokens' in token && token.tokens?.length ? spans(token.tokens, inner) : token.raw}
    </AppText>
  );
  switch (token.type) {
    case 'text':
      return token.tokens ? nested(look) : decodeHTMLStrict(token.text).replaceAll('\n', ' ');
    case 'escape':
      return token.text;
    case 'br':
      return '\n';
    case 'strong':
      return nested({ ...look, strong: true });
    case 'em':
      return nested(styled({ fontStyle: 'italic' }));
    case 'del':
      return nested(styled({ textDecorationLine: 'line-through' }));
    case 'codespan':
      return <AppText {...styled(MONOSPACE)}>{token.text}</AppText>;
    // An image from elsewhere is a link: loading it would tell that site who is reading.
    case 'image':
    case 'link':
      if (token.type === 'image' && isStoredFile(token.href)) return null;
      if (!isSafeLink(token.href)) return nested(look);
      return nested(
        { ...styled({ textDecorationLine: 'underline' }), tone: 'accent' },
        { role: 'link', onPress: () => openLink(token.href) },
      );
    default:
      // HTML among them: it is shown as it was typed.
      return LINE_BREAK.test(token.raw) ? '\n' : token.raw;
  }
}

const spans = (tokens: readonly Token[], look: Look) =>
  shownTokens(tokens).map((token, index) => <Span key={index} token={token} look={look} />);

type MarkdownLineProps = Readonly<{
  tokens: readonly Token[];
  size: number;
  strong?: boolean;
  heading?: boolean;
}>;

/** A paragraph, heading or cell, with its images under it. */
export function MarkdownLine({ tokens, size, heading, strong = heading }: MarkdownLineProps) {
  const look = { strong, style: textStyleOf(size) };
  const images = imagesIn(tokens);
  const onlyImages =
    tokens.every((token) => token.type === 'image') && images.length === tokens.length;
  return (
    <View className="gap-2">
      {!onlyImages && (
        <AppText {...look} {...(heading && { role: 'heading', 'aria-level': 2 })}>
          {spans(tokens, look)}
        </AppText>
      )}
      {images.map(({ href, text }, index) => (
        <LectureImage key={`${index} ${href}`} url={href} caption={text} />
      ))}
    </View>
  );
}
