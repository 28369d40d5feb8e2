import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';

const ICONS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

type ChoiceRowProps = Readonly<{
  role: keyof typeof ICONS;
  chosen: boolean;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}>;

/** One option of a list, for those too long to be chips. */
export function ChoiceRow({ chosen, children, ...props }: ChoiceRowProps) {
  const { on, off } = ICONS[props.role];
  return (
    <Pressable
      {...props}
      aria-checked={chosen}
      className={`min-h-12 flex-row items-center gap-3 rounded-row border px-3 py-2.5 active:opacity-70 ${chosen ? 'border-accent bg-accent/10' : 'border-line bg-surface'}`}
    >
      <Icon name={chosen ? on : off} size={22} tone={chosen ? 'accent' : 'muted'} />
      <View className="flex-1">{children}</View>
    </Pressable>
  );
}
