import { Text, type TextProps } from 'react-native';
import { TEXT_CLASS, type Tone } from '@/styles/tones';

const SIZE_CLASS = {
  display: 'text-[36px] leading-[42px]',
  title: 'text-[22px] leading-[28px]',
  heading: 'text-[16px] leading-[22px]',
  body: 'text-[15px] leading-[21px]',
  small: 'text-[14px] leading-[19px]',
  caption: 'text-[12px] leading-[16px]',
} as const;
type Size = keyof typeof SIZE_CLASS;

const STRONG_SIZES: readonly Size[] = ['display', 'title', 'heading'];
const TABULAR = { fontVariant: ['tabular-nums' as const] };

export type AppTextProps = Readonly<
  TextProps & {
    size?: Size;
    tone?: Tone;
    strong?: boolean;
    /** Digits of one width, so that a timer does not shake. */
    tabular?: boolean;
  }
>;

export function AppText({
  size = 'body',
  tone = 'text',
  strong = STRONG_SIZES.includes(size),
  tabular,
  className = '',
  style,
  ...props
}: AppTextProps) {
  const font = strong ? 'font-strong' : 'font-regular';
  return (
    <Text
      {...props}
      className={`${font} ${SIZE_CLASS[size]} ${TEXT_CLASS[tone]} ${className}`}
      style={[tabular && TABULAR, style]}
    />
  );
}
