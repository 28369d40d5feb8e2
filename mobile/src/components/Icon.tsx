import Ionicons from '@expo/vector-icons/Ionicons';
import { useColor } from '@/hooks/useColor';
import type { Tone } from '@/styles/tones';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = Readonly<{ name: IconName; size?: number; tone?: Tone }>;

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColor(tone)} aria-hidden />;
}
