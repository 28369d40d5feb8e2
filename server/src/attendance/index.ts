import type { Feature } from '../platform/http/types';

export const attendanceFeature: Feature = () => {};
