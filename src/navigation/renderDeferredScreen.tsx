import { useDeferredValue, type ReactElement } from 'react';

/**
 * A navigator's `screenLayout`. The selected tab or the transition shows in the frame of the tap,
 * and the screen's content mounts after it, in a render that yields to input.
 */
export function renderDeferredScreen({ children }: { children: ReactElement }) {
  return <DeferredMount>{children}</DeferredMount>;
}

function DeferredMount({ children }: { children: ReactElement }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
