import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import { TEXT_CLASS, type Tone } from '@/styles/tones';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = Readonly<{ name: IconName; size?: number; tone?: Tone }>;

/**
 * Always beside a word or inside a labelled control, so screen readers skip it. A bare glyph, since
 * the font is loaded at launch and Ionicons' own component asks about it again for every icon.
 */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      className={TEXT_CLASS[tone]}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
