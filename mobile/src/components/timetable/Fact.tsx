import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/styles/tones';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

type FactProps = Readonly<{ icon: IconName; tone: Tone; testID?: string; children: ReactNode }>;

/** A line of text after an icon. */
export function Fact({ icon, tone, testID, children }: FactProps) {
  return (
    <View className="max-w-full flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <AppText tone={tone} testID={testID} className="shrink">
        {children}
      </AppText>
    </View>
  );
}
