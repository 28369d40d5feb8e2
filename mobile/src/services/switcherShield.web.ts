import type { ShieldSwitcher } from '@/types/lock';

/** A page has no say in the browser's tab previews. */
export const shieldSwitcher: ShieldSwitcher = () => () => {};
