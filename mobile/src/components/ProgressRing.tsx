import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import { AppText } from './AppText';

const LARGE_FROM = 72;

type ProgressRingProps = Readonly<{
  /** Null draws an empty ring with a dash: there is nothing to measure yet. */
  percent: number | null;
  label: string;
  size?: number;
  onBrand?: boolean;
}>;

export function ProgressRing({ percent, label, size = 56, onBrand }: ProgressRingProps) {
  const track = useColor(onBrand ? 'on-brand-track' : 'line');
  const fill = useColor(onBrand ? 'on-brand' : 'accent');
  const strokeWidth = Math.round(size / 11);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  const text = percent === null ? '–' : `${percent}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${text}`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={track} />
          {percent ? (
            <Circle
              {...circle}
              stroke={fill}
              strokeLinecap="round"
              strokeDasharray={`${(length * percent) / 100} ${length}`}
            />
          ) : null}
        </Svg>
      </View>
      <AppText
        strong
        size={size >= LARGE_FROM ? 'title' : 'caption'}
        tone={onBrand ? 'on-brand' : 'text'}
        maxFontSizeMultiplier={1.15}
      >
        {text}
      </AppText>
    </View>
  );
}
