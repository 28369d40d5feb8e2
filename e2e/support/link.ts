import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP relay to the test's server that can stall, go deaf and be cut, as a mobile signal does. */
export async function unreliableLink(serverUrl) {
  const sockets = new Set();
  const healthy = { down: false, deaf: false, stallAfterBytes: Infinity, stalled: false };
  const state = { ...healthy };
  const relay = createServer((near) => {
    if (state.down) return near.destroy();
    const far = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => {});
      socket.on('close', () => [near, far].forEach((each) => each.end()));
    }
    near.on('data', (bytes) => {
      far.write(bytes);
      if (near.bytesRead < state.stallAfterBytes) return;
      near.pause();
      state.stalled = true;
    });
    far.on('data', (bytes) => state.deaf || near.write(bytes));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function cut() {
    state.down = true;
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }
  return Object.assign(state, {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    mend: () => Object.assign(state, healthy),
    close: () => (cut(), relay.close()),
  });
}
