import type { PushGateway } from '@/types/push';

/** Nothing reaches a closed browser tab. An open one hears through the event socket. */
export const pushGateway: PushGateway = {
  register: async () => {},
  onMessage: () => () => {},
  unregister: async () => {},
};
