import type { Feature } from '../platform/http/types';

export const quizzesFeature: Feature = () => {};
