import { View } from 'react-native';

const FILL_CLASS = {
  accent: 'bg-accent',
  good: 'bg-good',
  warning: 'bg-warning',
  bad: 'bg-bad',
  'on-brand': 'bg-on-brand',
} as const;

type ProgressBarProps = Readonly<{
  /** From 0 to 1. */
  share: number;
  label: string;
  tone?: keyof typeof FILL_CLASS;
  testID?: string;
}>;

export function ProgressBar({ share, label, tone = 'accent', testID }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      className={`h-2 overflow-hidden rounded-full ${tone === 'on-brand' ? 'bg-on-brand-track' : 'bg-line'}`}
    >
      <View
        className={`h-full rounded-full ${FILL_CLASS[tone]}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
