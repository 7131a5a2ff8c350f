import { createContext, use } from 'react';

export const ContentHiddenContext = createContext(false);

/** True while the lock covers the app. A native modal is drawn above the lock, so it must hide. */
export function useIsContentHidden(): boolean {
  return use(ContentHiddenContext);
}
