import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { SAMPLE_PHOTO_URI } from '../../../dev/fakes/samplePhoto';
import { buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { createSignedInDevice } from '../../../test/renderApp';
import { createStoresOpener, syncUserStores } from '../../../test/support/appStores';
import { createTestAccount, pushRecords } from '../../../test/support/testAccount';
import type { TestDevice } from '../../../test/support/testDevice';
import type { Attachment } from '../../domain/records';
import type { UserStores } from '../userStores';

const openStores = createStoresOpener();

function buildAttachment(id: string = randomUUID()): Attachment {
  const { createdAt, updatedAt } = buildVehicle();
  const owner = { ownerTable: 'vehicles', ownerId: VEHICLE_ID, vehicleId: VEHICLE_ID } as const;
  return { id, createdAt, updatedAt, ...owner };
}

const getLocation = ({ photos }: UserStores, id: string) => photos.getState().locations.get(id);

/** Returns the closed device that added and uploaded the photo of `attachment`. */
async function uploadPhoto(attachment: Attachment) {
  const account = await createTestAccount({ tier: 'pro', records: { vehicles: [buildVehicle()] } });
  const device = await createSignedInDevice(account);
  const stores = await syncUserStores(await openStores(device));
  stores.photos.getState().addPhoto(attachment.id, SAMPLE_PHOTO_URI);
  stores.records.getState().saveChanges([{ table: 'attachments', record: attachment }]);
  await waitFor(() => expect(getLocation(stores, attachment.id)).toBe('synced'));
  stores.close();
  return { account, device };
}

/** Gives the stored cursors another epoch, as `sijil-server rotate-epoch` does in effect. */
function expireCursors({ files }: TestDevice) {
  for (const [path, text] of files.contents) {
    files.contents.set(path, text.replace(/"cursor":"[^.]+/, `"cursor":"${randomUUID()}`));
  }
}

it('downloads the photos that follow one that was never uploaded', async () => {
  const uploaded = buildAttachment('ffffffff-ffff-4fff-8fff-ffffffffffff');
  const { account } = await uploadPhoto(uploaded);
  await pushRecords(account, { attachments: [buildAttachment()] });

  const stores = await syncUserStores(await openStores(await createSignedInDevice(account)));

  await waitFor(() => expect(getLocation(stores, uploaded.id)).toBe('synced'));
});

it('uploads its photos again after the server was restored from a backup', async () => {
  const attachment = buildAttachment();
  const { device } = await uploadPhoto(attachment);
  expireCursors(device);
  const httpAdapter = jest.spyOn(device, 'httpAdapter');

  await syncUserStores(await openStores(device));

  await waitFor(() =>
    expect(httpAdapter).toHaveBeenCalledWith(
      expect.objectContaining({ method: 'put', url: `/attachments/${attachment.id}/content` }),
    ),
  );
});
