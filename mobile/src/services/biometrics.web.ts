import type { Biometrics } from '@/types/lock';

export const biometrics: Biometrics = {
  isSetUp: async () => false,
  recognise: async () => 'password',
};
