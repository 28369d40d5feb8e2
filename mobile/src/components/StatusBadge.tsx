import { View } from 'react-native';
import { TINT_CLASS, type StatusTone } from '@/styles/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface Status {
  label: string;
  icon: IconName;
  tone: StatusTone;
}

type StatusBadgeProps = Readonly<Status & { onBrand?: boolean; testID?: string }>;

/** A status is a word and an icon, never colour alone. */
export function StatusBadge({ label, icon, tone, onBrand, testID }: StatusBadgeProps) {
  const alarming = tone === 'bad' || tone === 'warning';
  const ink = onBrand ? (alarming ? 'on-brand-warning' : 'on-brand') : tone;
  return (
    <View
      testID={testID}
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${onBrand ? 'bg-brand-shade' : TINT_CLASS[tone]}`}
    >
      <Icon name={icon} size={13} tone={ink} />
      <AppText size="caption" strong tone={ink} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
