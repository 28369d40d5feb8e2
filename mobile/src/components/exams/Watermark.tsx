import { useWindowDimensions, View } from 'react-native';
import { SECOND, toIso } from '@portal/contract/time';
import { useStudent } from '@/hooks/useAppState';
import { useNow, useUtcOffset } from '@/hooks/useNow';
import { AppText } from '../AppText';

const ROW_HEIGHT = 110;
const MARK_WIDTH = 190;
const SLANT = { transform: [{ rotate: '-24deg' }] };

/** The student's number and the time, across the whole screen, so that any photo of it names them. */
export function Watermark() {
  const { studentNo } = useStudent();
  const { width, height } = useWindowDimensions();
  const time = toIso(useNow(SECOND) + useUtcOffset()).slice(11, 19);
  const times = (length: number) => [...Array(Math.ceil(length)).keys()];
  return (
    <View
      testID="watermark"
      aria-hidden
      className="pointer-events-none absolute inset-0 justify-around overflow-hidden opacity-20"
    >
      {times(height / ROW_HEIGHT).map((row) => (
        <View key={row} className="flex-row justify-around">
          {times(width / MARK_WIDTH - 0.5).map((mark) => (
            <AppText key={mark} size="small" tone="muted" strong tabular style={SLANT}>
              {`${studentNo} · ${time}`}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
