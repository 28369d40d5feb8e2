import type { Feature } from '../platform/http/types';

export const retakesFeature: Feature = () => {};
