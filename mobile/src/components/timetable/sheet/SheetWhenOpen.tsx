import { useLoadedLater } from '@/hooks/useLoadedLater';
import { useTimetableSheet } from '@/hooks/useTimetableSheet';
import type { TimetableSheetProps } from './TimetableSheet';

// The sheet brings the gesture and animation libraries, a fifth of the app's code.
const loadSheet = () => import('./TimetableSheet');

/** Apart from Today, which the sheet's opening and closing then leave alone. */
export function SheetWhenOpen(props: TimetableSheetProps) {
  const open = useTimetableSheet();
  const TimetableSheet = useLoadedLater(loadSheet, open)?.TimetableSheet;
  return open && TimetableSheet && <TimetableSheet {...props} />;
}
