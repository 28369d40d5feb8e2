import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const VARIANT_CLASS = {
  plain: 'rounded-card border border-line bg-surface',
  brand: 'rounded-card bg-brand',
} as const;

type CardProps = Readonly<{
  variant?: keyof typeof VARIANT_CLASS;
  onPress?: () => void;
  className?: string;
  testID?: string;
  children: ReactNode;
}>;

export function Card({ variant = 'plain', onPress, className = '', ...props }: CardProps) {
  const classes = `gap-2 p-4 ${VARIANT_CLASS[variant]} ${className}`;
  if (!onPress) return <View {...props} className={classes} />;
  return (
    <Pressable
      {...props}
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-80`}
    />
  );
}
