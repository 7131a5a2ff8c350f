import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/schema.gen';
import { MAX_PUSH_OPERATIONS } from '../../src/api/sync';
import type { RecordByTable, TableName, User } from '../../src/domain/records';
import { nodeAxios } from './nodeAxios';
import { getSharedServer } from './sharedServer';

type Schemas = components['schemas'];

export const TEST_PASSWORD = 'test-password-1';

/** Pushed in the order of the keys, so `vehicles` comes first. */
export type RecordsByTable = { [Table in TableName]?: readonly RecordByTable[Table][] };

export interface TestAccount {
  email: string;
  token: string;
  user: User;
}

export interface TestAccountOptions extends Partial<Schemas['RegisterRequest']> {
  /** `lapsed` is Pro while the records are pushed, and free afterwards. */
  tier?: 'free' | 'pro' | 'lapsed';
  records?: RecordsByTable;
}

export function createTestEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

async function requestJson<Body>(path: string, token?: string, body?: object): Promise<Body> {
  const response = await nodeAxios.request<Body>({
    method: body ? 'POST' : 'GET',
    url: getSharedServer().apiUrl + path,
    headers: { Authorization: `Bearer ${token ?? ''}` },
    data: body,
    validateStatus: null,
  });
  if (response.status >= 400) throw new Error(`${path}: ${JSON.stringify(response.data)}`);
  return response.data;
}

/** Writes records as another device of the account would. Throws unless all are applied. */
export async function pushRecords({ token }: TestAccount, records: RecordsByTable): Promise<void> {
  const operations = Object.entries(records).flatMap(([table, tableRecords]) =>
    tableRecords.map((record) => ({ id: `${table}/${record.id}`, table, record })),
  );
  for (let start = 0; start < operations.length; start += MAX_PUSH_OPERATIONS) {
    const { results } = await requestJson<Schemas['PushResponse']>('/sync/push', token, {
      operations: operations.slice(start, start + MAX_PUSH_OPERATIONS),
    });
    const failure = results.find(({ status }) => status !== 'applied');
    if (failure) throw new Error(`pushRecords: ${JSON.stringify(failure)}`);
  }
}

/** Deletes `record` as another device of the account would. */
export async function pushDeletion<Table extends TableName>(
  account: TestAccount,
  table: Table,
  record: RecordByTable[Table],
): Promise<void> {
  const deletedAt = new Date().toISOString();
  await pushRecords(account, { [table]: [{ ...record, updatedAt: deletedAt, deletedAt }] });
}

/** The server's records of `table`, without tombstones. */
export async function pullRecords<Table extends TableName>(
  { token }: TestAccount,
  table: Table,
): Promise<RecordByTable[Table][]> {
  const records: Schemas['SyncRecord'][] = [];
  let page: Schemas['PullResponse'] | undefined;
  do {
    const since = page ? `&since=${encodeURIComponent(page.cursor)}` : '';
    page = await requestJson<Schemas['PullResponse']>(`/sync?table=${table}${since}`, token);
    records.push(...page.records);
  } while (page.hasMore);
  return records.filter((record): record is RecordByTable[Table] => !('deletedAt' in record));
}

export async function setSubscription({ token }: TestAccount, receipt: 'active' | 'expired') {
  await requestJson('/entitlement/verify', token, { platform: 'ios', receipt });
}

/** Registers a new user on the test run's server. */
export async function createTestAccount({
  tier = 'free',
  records = {},
  ...registration
}: TestAccountOptions = {}): Promise<TestAccount> {
  const session = await requestJson<Schemas['SessionResponse']>('/auth/register', undefined, {
    email: createTestEmail(),
    password: TEST_PASSWORD,
    currency: 'SAR',
    ...registration,
  });
  const account = { ...session, email: session.user.email };
  if (tier !== 'free') await setSubscription(account, 'active');
  await pushRecords(account, records);
  if (tier === 'lapsed') await setSubscription(account, 'expired');
  return account;
}
