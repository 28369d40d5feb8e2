import { loadableAhead } from '../loadableAhead';

export const [LiveCode, loadLiveCode] = loadableAhead(() => import('./LiveCode'));
