import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listOwnedAttachments } from '../domain/attachments';
import type { Attachment } from '../domain/records';
import type { PhotoState } from '../store/photoStore';
import { useRecords } from './useRecords';
import { useUserStores } from './useUserStores';

export function usePhotos<Selected>(selector: (state: PhotoState) => Selected): Selected {
  return useStore(useUserStores().photos, selector);
}

/** Oldest first. */
export function useAttachments(vehicleId: string, ownerId: string): Attachment[] {
  const attachments = useRecords((state) => state.histories.get(vehicleId)?.attachments);
  return useMemo(() => listOwnedAttachments(attachments ?? [], ownerId), [attachments, ownerId]);
}

/** Undefined until the photo is on this device. */
export function usePhotoUri(attachmentId: string | undefined): string | undefined {
  const getUri = usePhotos((state) => state.getUri);
  const location = usePhotos((state) => attachmentId && state.locations.get(attachmentId));
  return attachmentId && location ? getUri(attachmentId, location) : undefined;
}

export function useVehiclePhotoUri(vehicleId: string): string | undefined {
  return usePhotoUri(useAttachments(vehicleId, vehicleId).at(-1)?.id);
}

/** The photos of which this device holds the only copy. */
export function usePendingPhotoCount(): number {
  return usePhotos(
    (state) => [...state.locations.values()].filter((location) => location === 'pending').length,
  );
}
