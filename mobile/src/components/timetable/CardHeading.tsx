import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/styles/tones';
import { AppText } from '../AppText';

type CardHeadingProps = Readonly<{ label: string; tone: Tone; children?: ReactNode }>;

/** The small capitals at the top of the Now and Next cards, with a time opposite. */
export function CardHeading({ label, tone, children }: CardHeadingProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText size="caption" strong tone={tone} className="shrink tracking-wide uppercase">
        {label}
      </AppText>
      {children}
    </View>
  );
}
