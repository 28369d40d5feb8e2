import { Pressable } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { box: 'bg-brand', tone: 'on-brand' },
  secondary: { box: 'border border-line bg-surface', tone: 'accent' },
  danger: { box: 'border border-line bg-surface', tone: 'bad' },
  text: { box: '', tone: 'accent' },
  onBrand: { box: 'bg-brand-shade', tone: 'on-brand' },
} as const;

type ButtonProps = Readonly<{
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  className = '',
  testID,
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      testID={testID}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText strong tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
