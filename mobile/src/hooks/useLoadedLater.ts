import { useEffect, useState } from 'react';

const AFTER_FIRST_DRAW_MS = 1000;

/**
 * A heavy module that the first draw should not wait for. It loads soon after, or as soon as it is
 * needed. Unlike `lazy`, it then shows at once, and a failed load is tried again at the next need.
 */
export function useLoadedLater<Module>(load: () => Promise<Module>, needed: boolean) {
  const [module, setModule] = useState<Module>();
  useEffect(() => {
    if (module) return undefined;
    const start = () => void load().then(setModule, () => {});
    const timer = setTimeout(start, needed ? 0 : AFTER_FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, [load, module, needed]);
  return module;
}
