import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { Topic } from '@portal/contract/live';
import { foreground, network } from '@/services/presence';
import { reachability } from '@/services/transport';
import { accountSlice, reachabilityFound } from './account';
import { api } from './api';
import { copiesSlice, type Read } from './copies';
import { outboxSlice } from './outbox';
import { remindersSlice } from './reminders';
import { settingsSlice } from './settings';
import { timetableSheetSlice } from './timetableSheet';

export const store = configureStore({
  reducer: {
    account: accountSlice.reducer,
    settings: settingsSlice.reducer,
    copies: copiesSlice.reducer,
    outbox: outboxSlice.reducer,
    reminders: remindersSlice.reducer,
    timetableSheet: timetableSheetSlice.reducer,
    api: api.reducer,
  },
  // A read carries its schema, and a semester is too large to walk on every action.
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
});
export type AppState = ReturnType<typeof store.getState>;

setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
  foreground.subscribe((inFront) => dispatch(inFront ? onFocus() : onFocusLost()));
  network.subscribe((online) => dispatch(online ? onOnline() : onOffline()));
  return () => {};
});

function noteReachability(reachable: boolean) {
  if (store.getState().account.reachable !== reachable)
    store.dispatch(reachabilityFound(reachable));
}
reachability.subscribe(noteReachability);
network.subscribe((online) => online || noteReachability(false));

/** Reads again whatever is on screen of these topics, and resolves when that is over. */
export async function refreshTopics(topics: readonly Topic[]): Promise<void> {
  if (topics.length === 0) return;
  const underWay = () =>
    store
      .dispatch(api.util.getRunningQueriesThunk())
      .filter(({ arg }) => topics.includes((arg as Read).topic));
  store.dispatch(api.util.invalidateTags([...topics]));
  await Promise.all(underWay());
  // A read that had set out before the change starts again once it has ended.
  await Promise.all(underWay());
}
