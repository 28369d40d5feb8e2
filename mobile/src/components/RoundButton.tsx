import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  floating: { box: 'size-14 bg-brand shadow-floating', tone: 'on-brand', iconSize: 26 },
  plain: { box: 'size-11', tone: 'text', iconSize: 24 },
  onBrand: { box: 'size-11 bg-brand-shade', tone: 'on-brand', iconSize: 22 },
} as const;

type RoundButtonProps = Readonly<{
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  testID?: string;
}>;

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  ...props
}: RoundButtonProps) {
  const { box, tone, iconSize } = VARIANTS[variant];
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full active:opacity-70 ${box} ${props.disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Pressable>
  );
}
