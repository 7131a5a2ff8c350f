import { useEffect, useMemo, useState } from 'react';

import { openUserDocument } from '../services/storage/userDocument';
import { useServices } from './useServices';
import { useUserStores } from './useUserStores';

/**
 * The ids of the vehicle's findings that the user dismissed on this device, or undefined until they
 * have been read. `saveDismissedIds` throws if the write fails.
 */
export function useDismissedFindings(vehicleId: string) {
  const { files } = useServices();
  const { user } = useUserStores();
  const [dismissedIds, setDismissedIds] = useState<readonly string[]>();
  const document = useMemo(
    () => openUserDocument<readonly string[]>(files, user.id, `dismissedFindings.${vehicleId}`),
    [files, user.id, vehicleId],
  );

  useEffect(() => {
    // An unreadable file costs only that dismissed findings show again.
    document.read().then(
      (ids) => setDismissedIds(ids ?? []),
      () => setDismissedIds([]),
    );
  }, [document]);

  function saveDismissedIds(ids: readonly string[]) {
    document.write(ids);
    setDismissedIds(ids);
  }

  return { dismissedIds, saveDismissedIds };
}
