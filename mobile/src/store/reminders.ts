import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Reminder } from '@/utils/reminders';
import { studentLeft } from './account';

const remindersSchema: z.ZodType<Reminder[]> = z.array(
  z.object({
    id: z.string(),
    at: z.number(),
    until: z.number(),
    title: z.string(),
    body: z.string(),
    targetRoute: z.string(),
  }),
);

export const reminderStateSchema = z.object({
  lessons: remindersSchema,
  deadlines: remindersSchema,
  /** The `readKey` of each that was read in the feed. */
  read: z.array(z.string()),
});
export type ReminderState = z.infer<typeof reminderStateSchema>;
export type ReminderSource = 'lessons' | 'deadlines';

const NONE: ReminderState = { lessons: [], deadlines: [], read: [] };

/** A reminder that has moved is new again. */
export const readKey = ({ id, at }: Reminder) => `${id} ${at}`;

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: NONE,
  reducers: {
    remindersChanged: (state, { payload }: PayloadAction<Partial<ReminderState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(studentLeft, () => NONE),
});
export const { remindersChanged } = remindersSlice.actions;
