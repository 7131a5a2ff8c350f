import { randomUUID } from 'node:crypto';

import { type ApiClient, authorizeApiClient, createApiClient } from '../../src/api/client';
import type { components } from '../../src/api/schema.gen';
import { pullPage } from '../../src/api/sync';
import type { TableName } from '../../src/domain/records';
import { type SyncRecord, TABLE_NAMES } from '../../src/domain/recordTable';

type Session = components['schemas']['SessionResponse'];

export interface StoredRecord {
  table: TableName;
  record: SyncRecord;
}

/** A user of the real server, whose devices share one session. */
export interface Account {
  userId: string;
  /** A client without a token and without injected faults. */
  client: ApiClient;
  token: string;
  setTier(tier: 'free' | 'pro'): Promise<void>;
  /** Makes the current token invalid, and replaces it by signing in again. */
  expireToken(): Promise<void>;
  /** Every record and tombstone that the server holds, by id. */
  fetchRecords(): Promise<Map<string, StoredRecord>>;
}

/** `server.apiUrl` is read for each request, so that a test can restart the server. */
export async function registerAccount(server: { apiUrl: string }): Promise<Account> {
  const transport = createApiClient(server.apiUrl);
  const client: ApiClient = {
    request: (config) => transport.request({ ...config, baseURL: server.apiUrl }),
  };
  const credentials = { email: `${randomUUID()}@example.com`, password: 'simulation-password' };
  const signIn = (url: string) =>
    client.request<Session>({ method: 'POST', url, data: credentials });
  const session = await signIn('/auth/register');
  const api = authorizeApiClient(client, {
    getToken: () => account.token,
    onUnauthorized: () => undefined,
  });

  const account: Account = {
    userId: session.user.id,
    client,
    token: session.token,
    async setTier(tier) {
      const data = { platform: 'ios', receipt: tier === 'pro' ? 'active' : 'expired' };
      await api.request({ method: 'POST', url: '/entitlement/verify', data });
    },
    async expireToken() {
      await api.request({ method: 'POST', url: '/auth/logout' });
      account.token = (await signIn('/auth/login')).token;
    },
    async fetchRecords() {
      const records = new Map<string, StoredRecord>();
      for (const table of TABLE_NAMES) {
        let page;
        do {
          page = await pullPage(api, { table, since: page?.cursor });
          page.records.forEach((record) => records.set(record.id, { table, record }));
        } while (page.hasMore);
      }
      return records;
    },
  };
  return account;
}
