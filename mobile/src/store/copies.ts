import {
  createSlice,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { Topic } from '@portal/contract/live';
import { currentSession } from '@/services/session';
import { readCopy, writeCopy, type Copy } from '@/storage/copies';
import { studentLeft } from './account';

/** Something that the app reads from the server and keeps a copy of. */
export interface Read<Data = unknown> {
  path: string;
  schema: z.ZodType<Data>;
  /** It is read again when this topic changes. */
  topic: Topic;
  /** Keep it in memory only. */
  transient?: true;
}

/** Null where the phone has none; absent until storage has been asked. */
type Copies = Record<string, Copy | null>;
export type CopyThunk<Result> = ThunkAction<Result, { copies: Copies }, unknown, UnknownAction>;

export type CopyDispatch = <Result>(thunk: CopyThunk<Result>) => Result;

export const copiesSlice = createSlice({
  name: 'copies',
  initialState: {} as Copies,
  reducers: {
    copySet: (state, { payload }: PayloadAction<{ path: string; copy: Copy | null }>) => ({
      ...state,
      [payload.path]: payload.copy,
    }),
  },
  extraReducers: (builder) => builder.addCase(studentLeft, () => ({})),
});
const { copySet } = copiesSlice.actions;

export const loadCopy =
  <Data>({ path, schema, transient }: Read<Data>): CopyThunk<Promise<Copy<Data> | null>> =>
  async (dispatch, getState) => {
    const session = currentSession();
    if (session && !(path in getState().copies)) {
      const copy = transient ? null : await readCopy(session.studentId, path, schema);
      const stillWanted = session === currentSession() && !(path in getState().copies);
      if (stillWanted) dispatch(copySet({ path, copy: copy ?? null }));
    }
    return (getState().copies[path] ?? null) as Copy<Data> | null;
  };

export const keepCopy =
  <Data>({ path, transient }: Read<Data>, copy: Copy<Data>): CopyThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const studentId = currentSession()?.studentId;
    if (!studentId) return;
    const changed = getState().copies[path]?.data !== copy.data;
    dispatch(copySet({ path, copy }));
    if (!transient) await writeCopy(studentId, path, copy, changed);
  };

/** Changes a copy to match a write that the server has acknowledged, without reading it again. */
export const amendCopy =
  <Data>(read: Read<Data>, amend: (data: Data) => Data): CopyThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(loadCopy(read));
    const copy = getState().copies[read.path] as Copy<Data> | null | undefined;
    if (copy) await dispatch(keepCopy(read, { ...copy, data: amend(copy.data), etag: null }));
  };
