import type { Feature } from '../platform/http/types';

export const facesFeature: Feature = () => {};
