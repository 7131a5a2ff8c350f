import { useId, useLayoutEffect, type ReactNode } from 'react';

import { useOverlayHost } from './overlayContext';

/** Renders `children` in a full-screen layer of the `OverlayProvider` while it is mounted. */
export function Portal({ children }: { children: ReactNode }) {
  const { setLayer, removeLayer } = useOverlayHost();
  const id = useId();
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => () => removeLayer(id), [removeLayer, id]);
  return null;
}
