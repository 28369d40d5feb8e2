import type { Alarms } from '@/types/push';

const unavailable = () => Promise.reject(new Error('A browser cannot schedule notifications.'));

export const alarms: Alarms = {
  permission: async () => 'unavailable',
  askPermission: async () => 'unavailable',
  scheduledKeys: async () => [],
  set: unavailable,
  cancel: unavailable,
};
