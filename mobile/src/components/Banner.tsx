import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TINT_CLASS, type StatusTone } from '@/styles/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BannerProps = Readonly<{
  text: string;
  detail?: string;
  icon: IconName;
  tone: StatusTone;
  onBrand?: boolean;
  testID?: string;
  /** An action, under the text. */
  children?: ReactNode;
}>;

export function Banner({ text, detail, icon, tone, onBrand, testID, children }: BannerProps) {
  const ink = onBrand ? 'on-brand-warning' : tone;
  return (
    <View
      testID={testID}
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      className={`gap-2 rounded-row px-3 py-2.5 ${onBrand ? 'bg-brand-shade' : TINT_CLASS[tone]}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} tone={ink} />
        <View className="flex-1">
          <AppText size="small" tone={ink} strong={Boolean(detail)}>
            {text}
          </AppText>
          {detail ? (
            <AppText size="small" tone={ink}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
