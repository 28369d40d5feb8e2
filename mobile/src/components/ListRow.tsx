import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

type ListRowProps = Readonly<{
  title: string;
  detail?: string;
  icon?: IconName;
  /** At the start, in place of an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
  /** Under the text: a badge, for example. */
  children?: ReactNode;
}>;

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  children,
  ...card
}: ListRowProps) {
  return (
    <Card {...card}>
      <View className="flex-row items-center gap-3">
        {icon ? <Icon name={icon} size={22} tone="accent" /> : leading}
        <View className="flex-1 gap-1">
          <AppText strong>{title}</AppText>
          {detail ? (
            <AppText size="small" tone="muted">
              {detail}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
        {card.onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      </View>
    </Card>
  );
}
