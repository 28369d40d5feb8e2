import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Student } from '@portal/contract/accounts';

interface AccountState {
  student: Student | null;
  /** The login whose session the server ended, to offer again at sign-in. */
  expiredLogin: string | null;
  /** Whether the last request reached the server. */
  reachable: boolean;
}

const initialState: AccountState = { student: null, expiredLogin: null, reachable: true };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    studentKnown(state, { payload }: PayloadAction<Student>) {
      state.student = payload;
      state.expiredLogin = null;
    },
    studentLeft(state, { payload }: PayloadAction<{ expiredLogin: string | null }>) {
      state.student = null;
      state.expiredLogin = payload.expiredLogin;
    },
    reachabilityFound(state, { payload }: PayloadAction<boolean>) {
      state.reachable = payload;
    },
  },
});
export const { studentKnown, studentLeft, reachabilityFound } = accountSlice.actions;
