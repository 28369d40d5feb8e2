import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { TOPICS } from '@portal/contract/live';
import { clock } from '@/services/clock';
import { dataOf } from '@/services/replies';
import { exchangeAsStudent } from '@/services/session';
import { codeOf } from '@/utils/failure';
import { keepCopy, loadCopy, type CopyDispatch, type CopyThunk, type Read } from './copies';

const NOT_MODIFIED = 304;
const FRESH_FOR_SECONDS = 30;

/** Brings a read's copy up to date, and returns its data. What did not change keeps its identity. */
export const refreshCopy =
  <Data>(read: Read<Data>): CopyThunk<Promise<Data>> =>
  async (dispatch) => {
    const known = await dispatch(loadCopy(read));
    const headers = known?.etag ? { 'if-none-match': known.etag } : undefined;
    const reply = await exchangeAsStudent({ path: read.path, headers });
    const data =
      known && reply.status === NOT_MODIFIED
        ? known.data
        : copyWithStructuralSharing(known?.data, dataOf(reply, read.schema));
    await dispatch(keepCopy(read, { data, etag: reply.etag, updatedAt: clock.now() }));
    return data;
  };

/** Decides when each read in use is refreshed. The data itself lives in the copies. */
export const api = createApi({
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: TOPICS,
  // By default a change waits for every read under way, whatever its topic.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
  endpoints: (build) => ({
    read: build.query<null, Read>({
      queryFn: (read, { dispatch }) =>
        (dispatch as CopyDispatch)(refreshCopy(read)).then(
          () => ({ data: null }),
          (error: unknown) => ({ error: codeOf(error) }),
        ),
      serializeQueryArgs: ({ queryArgs }) => queryArgs.path,
      providesTags: (_data, _error, { topic }) => [topic],
    }),
  }),
});
