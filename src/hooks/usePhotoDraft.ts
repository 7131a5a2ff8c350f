import { useState } from 'react';

import { MAX_RECEIPT_PHOTO_COUNT } from '../domain/attachments';
import type { Attachment, RecordChange } from '../domain/records';
import { toTimestamp } from '../domain/timestamps';
import { useAttachments } from './usePhotos';
import { useServices } from './useServices';
import { useUserStores } from './useUserStores';

type PhotoOwner = Pick<Attachment, 'ownerTable' | 'ownerId' | 'vehicleId'>;

export interface DraftPhoto {
  id: string;
  /** The picked file of a photo that is not saved yet. */
  pickedUri?: string;
}

export interface PhotoDraft {
  owner: PhotoOwner;
  photos: readonly DraftPhoto[];
  isDirty: boolean;
  isFull: boolean;
  addPhoto: (pickedUri: string) => void;
  removePhoto: (id: string) => void;
  /** Stores the added photos, or throws. Save the result together with, and after, the owner. */
  toChanges: () => RecordChange[];
}

/** The photos of a record in its form. Nothing changes until the form is saved. */
export function usePhotoDraft(owner: PhotoOwner): PhotoDraft {
  const { createId, clock } = useServices();
  const photoStore = useUserStores().photos;
  const attachments = useAttachments(owner.vehicleId, owner.ownerId);
  const [addedPhotos, setAddedPhotos] = useState<readonly Required<DraftPhoto>[]>([]);
  const [removedIds, setRemovedIds] = useState<readonly string[]>([]);

  const addedIds = addedPhotos.map(({ id }) => id);
  const keptPhotos = attachments.filter(({ id }) => ![...removedIds, ...addedIds].includes(id));
  const photos = [...keptPhotos, ...addedPhotos];

  return {
    owner,
    photos,
    isDirty: addedPhotos.length > 0 || removedIds.length > 0,
    isFull: photos.length >= (owner.ownerTable === 'vehicles' ? 1 : MAX_RECEIPT_PHOTO_COUNT),
    addPhoto: (pickedUri) => {
      const photo = { id: createId(), pickedUri };
      setAddedPhotos((current) => [...current, photo]);
    },
    removePhoto: (id) => {
      if (addedIds.includes(id)) setAddedPhotos(addedPhotos.filter((photo) => photo.id !== id));
      else setRemovedIds([...removedIds, id]);
    },
    toChanges: () => {
      for (const { id, pickedUri } of addedPhotos) photoStore.getState().addPhoto(id, pickedUri);
      const now = clock.now();
      return [
        ...removedIds.map((deletedId) => ({ table: 'attachments' as const, deletedId })),
        ...addedIds.map((id, index) => ({
          table: 'attachments' as const,
          record: { ...owner, id, createdAt: toTimestamp(now + index) },
        })),
      ];
    },
  };
}
