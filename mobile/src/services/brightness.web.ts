import type { Brightness } from '@/types/studentId';

export const brightness: Brightness = { available: false, raise: () => () => {} };
