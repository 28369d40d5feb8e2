import type { Feature } from '../platform/http/types';

export const studentIdFeature: Feature = () => {};
