import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createEmitter } from '@/utils/emitter';

// The library would otherwise probe an outside address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells when the app comes to the front (true) or leaves it (false). */
export const foreground = createEmitter<[boolean]>();
/** Tells when the device gains (true) or loses (false) its network. */
export const network = createEmitter<[boolean]>();

let inFront = AppState.currentState !== 'background';
let online = true;

export const isInFront = () => inFront;

AppState.addEventListener('change', (state) => {
  if (state === 'inactive' || (state === 'active') === inFront) return;
  inFront = state === 'active';
  foreground.emit(inFront);
});

function setOnline(connected: boolean) {
  if (connected === online) return;
  online = connected;
  network.emit(online);
}

NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));
// In Chromium, NetInfo hears only of changes in the kind of connection.
globalThis.addEventListener?.('online', () => setOnline(true));
globalThis.addEventListener?.('offline', () => setOnline(false));

/** Calls back whenever a request that failed has a fresh chance. */
export function onFreshChance(listener: () => void): () => void {
  const stops = [foreground, network].map((source) => source.subscribe((up) => up && listener()));
  return () => stops.forEach((stop) => stop());
}
