import { memoizeByReference } from './memoize';
import type { Attachment } from './records';

export const MAX_RECEIPT_PHOTO_COUNT = 6;

/** The attachments of a vehicle or entry, oldest first. */
export function listOwnedAttachments(
  attachments: readonly Attachment[],
  ownerId: string,
): Attachment[] {
  return attachments
    .filter((attachment) => attachment.ownerId === ownerId)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

/** The ids of the vehicle and the entries that have a photo. */
export const collectOwnerIds = memoizeByReference(
  (attachments: readonly Attachment[]): ReadonlySet<string> =>
    new Set(attachments.map(({ ownerId }) => ownerId)),
);
