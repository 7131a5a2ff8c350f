import { useEffect, useState, type ReactElement } from 'react';

/**
 * A navigator's `screenLayout`. The selected tab or the transition shows in the frame of the tap,
 * and the screen's content mounts in the next. A React transition would restart on every other
 * update, which can leave a slow phone's screen blank.
 */
export function renderDeferredScreen({ children }: { children: ReactElement }) {
  return <NextFrameMount>{children}</NextFrameMount>;
}

function NextFrameMount({ children }: { children: ReactElement }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
