import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '@portal/contract/time';
import { studentLeft } from './account';

/** A lesson's details if one is named, or else the day's week. */
interface SheetView {
  day?: Day;
  lessonId?: string;
}

const CLOSED: SheetView & { open: boolean } = { open: false };

// Not in Today's address, where every tap in the sheet would redraw all the navigators.
export const timetableSheetSlice = createSlice({
  name: 'timetableSheet',
  initialState: CLOSED,
  reducers: {
    sheetShown: (_, { payload }: PayloadAction<SheetView>) => ({ ...payload, open: true }),
    /** Opened from a week, a lesson keeps the way back to it. */
    lessonShown: ({ open, day }, { payload: lessonId }: PayloadAction<string>) => ({
      open: true,
      day: open ? day : undefined,
      lessonId,
    }),
    /** Keeps the view, so that nothing else is drawn in a sheet that is about to go. */
    sheetClosed: (state) => ({ ...state, open: false }),
  },
  extraReducers: (builder) => builder.addCase(studentLeft, () => CLOSED),
});
export const { sheetShown, lessonShown, sheetClosed } = timetableSheetSlice.actions;
