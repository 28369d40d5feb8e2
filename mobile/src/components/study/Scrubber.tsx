import Slider, { type SliderProps } from '@react-native-community/slider';
import { useColor } from '@/hooks/useColor';

type ScrubberProps = Readonly<
  Pick<SliderProps, 'onValueChange' | 'onSlidingComplete' | 'testID'> & {
    label: string;
    value: number;
    min: number;
    max: number;
  }
>;

/** A slider over whole numbers that fills its row. */
export function Scrubber({ label, value, min, max, ...props }: ScrubberProps) {
  const accent = useColor('accent');
  return (
    <Slider
      {...props}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      thumbTintColor={accent}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={useColor('muted')}
      style={{ flex: 1, height: 44 }}
    />
  );
}
