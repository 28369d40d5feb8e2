import { lazy, useState, type ComponentType } from 'react';

/**
 * Like `lazy`, but once `load` has fetched the component it draws at once. A lazy one would still
 * suspend, and React then holds the fallback on screen for 300 ms.
 */
export function loadableAhead<Props extends object>(
  importModule: () => Promise<{ default: ComponentType<Props> }>,
) {
  let best: ComponentType<Props> = lazy(importModule);
  function Loadable(props: Props) {
    const [Component] = useState(() => best);
    return <Component {...props} />;
  }
  const load = () =>
    void importModule().then(
      (module) => (best = module.default),
      () => {},
    );
  return [Loadable, load] as const;
}
