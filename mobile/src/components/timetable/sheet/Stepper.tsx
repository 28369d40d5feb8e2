import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from '../../RoundButton';

type StepperProps = Readonly<{
  labels: { previous: string; next: string };
  canStep: (by: 1 | -1) => boolean;
  onStep: (by: 1 | -1) => void;
  /** Controls at the start of the row. */
  children: ReactNode;
}>;

export function Stepper({ labels, canStep, onStep, children }: StepperProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row items-center gap-2">{children}</View>
      <RoundButton
        variant="onBrand"
        icon="chevron-back"
        testID="step-back"
        label={labels.previous}
        disabled={!canStep(-1)}
        onPress={() => onStep(-1)}
      />
      <RoundButton
        variant="onBrand"
        icon="chevron-forward"
        testID="step-forward"
        label={labels.next}
        disabled={!canStep(1)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
