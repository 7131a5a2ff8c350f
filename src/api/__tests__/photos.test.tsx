import { randomUUID } from 'node:crypto';

import { deleteAccountElsewhere } from '../../../test/support/accountActions';
import { nodeAxios } from '../../../test/support/nodeAxios';
import { getSharedServer } from '../../../test/support/sharedServer';
import { createTestAccount } from '../../../test/support/testAccount';
import { authorizeApiClient, createApiClient } from '../client';
import { downloadPhoto } from '../photos';

it('reads the error code of a failed download', async () => {
  const account = await createTestAccount();
  await deleteAccountElsewhere(account);
  const api = authorizeApiClient(
    createApiClient(getSharedServer().apiUrl, nodeAxios.getAdapter('http')),
    { getToken: () => account.token, onUnauthorized: jest.fn() },
  );

  await expect(downloadPhoto(api, randomUUID())).rejects.toMatchObject({ code: 'ACCOUNT_DELETED' });
});
