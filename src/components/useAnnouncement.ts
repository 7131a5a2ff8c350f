import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) {
      screenReader.announce(message);
    }
  }, [screenReader, message]);
}
