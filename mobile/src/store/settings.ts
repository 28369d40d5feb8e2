import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { localeSchema } from '@portal/contract/common';

export const THEMES = ['system', 'light', 'dark'] as const;
export const READER_THEMES = ['light', 'sepia', 'night'] as const;

/** Each setting falls back by itself, so one that is missing or bad does not reset the others. */
export const settingsSchema = z.object({
  /** Null until the student chooses. */
  locale: localeSchema.nullable().catch(null),
  theme: z.enum(THEMES).catch('system'),
  readerSize: z.number().min(14).max(28).catch(17),
  /** Null follows the app's theme. */
  readerTheme: z.enum(READER_THEMES).nullable().catch(null),
  lockEnabled: z.boolean().catch(false),
  reminderLeadHours: z.number().positive().catch(24),
  /** Null turns lesson reminders off. */
  lessonReminderMinutes: z.number().positive().nullable().catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});
export const { settingsChanged } = settingsSlice.actions;
