import type { AxiosRequestConfig } from 'axios';

import { createFakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeNetwork,
} from '../../dev/fakes/fakePlatform';
import { ApiError } from '../../src/api/apiError';
import { type ApiClient, authorizeApiClient } from '../../src/api/client';
import type { ChildTable, RecordChange } from '../../src/domain/records';
import { type SyncRecord, TABLE_NAMES } from '../../src/domain/recordTable';
import { openUserRecords, type UserRecords } from '../../src/store/userRecords';
import type { Account } from './account';

export const CHILD_TABLES = TABLE_NAMES.filter(
  (table): table is ChildTable => table !== 'settings' && table !== 'vehicles',
);

/** Wraps a request. It calls `send` to let the request reach the server. */
export type RequestInterceptor = <Body>(
  config: AxiosRequestConfig,
  send: () => Promise<Body>,
) => Promise<Body>;

export const createNetworkError = () => new ApiError('NETWORK', 'injected network failure');

/** The app's real storage and sync code on fake hardware. */
export class Device {
  readonly files = createFakeFileStorage();
  readonly keyValueStorage = createFakeKeyValueStorage();
  readonly clock = createFakeClock();
  readonly network = createFakeNetwork();
  interceptRequest: RequestInterceptor = (_config, send) => send();
  /** Set by a 401, after which the app would show Sign-in. */
  isUnauthorized = false;
  private userRecords: UserRecords | undefined;

  constructor(public account: Account) {}

  get isRunning() {
    return this.userRecords !== undefined && !this.files.hasCrashed && !this.isUnauthorized;
  }

  get records() {
    return this.getUserRecords().records.getState();
  }

  get syncState() {
    return this.getUserRecords().sync.getState();
  }

  /** Starts the app from its files alone, signed in to `account`. */
  async launch(account = this.account) {
    this.stop();
    this.account = account;
    this.files.hasCrashed = false;
    this.isUnauthorized = false;
    const { token } = account;
    const api = authorizeApiClient(this.createClient(account), {
      getToken: () => token,
      onUnauthorized: () => {
        this.isUnauthorized = true;
        this.stop();
      },
    });
    this.userRecords = await openUserRecords({
      userId: account.userId,
      services: this.createServices(),
      api,
    });
  }

  stop() {
    this.userRecords?.close();
    this.userRecords = undefined;
  }

  async signOut() {
    const userRecords = this.getUserRecords();
    this.userRecords = undefined;
    await userRecords.removeData();
  }

  saveChanges(...changes: RecordChange[]) {
    this.records.saveChanges(changes);
  }

  runSync() {
    return this.syncState.requestSync();
  }

  /** Every record that a screen can show, by id. */
  indexVisibleRecords(): Map<string, SyncRecord> {
    const { settings, vehicles, histories } = this.records;
    const children = [...histories.values()].flatMap((history) =>
      CHILD_TABLES.flatMap<SyncRecord>((table) => history[table]),
    );
    const records = [...(settings ? [settings] : []), ...vehicles, ...children];
    return new Map(records.map((record) => [record.id, record]));
  }

  private getUserRecords(): UserRecords {
    if (!this.userRecords) throw new Error('device is not launched');
    return this.userRecords;
  }

  private createClient(account: Account): ApiClient {
    return {
      request: async <Body>(config: AxiosRequestConfig) => {
        if (!this.network.isOnline() || this.files.hasCrashed) throw createNetworkError();
        return this.interceptRequest(config, () => account.client.request<Body>(config));
      },
    };
  }

  private createServices() {
    const { files, clock, network } = this;
    // In the background the app opens no live connection, so the test decides when rounds start.
    const appLifecycle = createFakeAppLifecycle();
    appLifecycle.setState('background');
    const openWebSocket = () => {
      throw new Error('unexpected live connection in the background');
    };
    const keyValueStorage = {
      ...this.keyValueStorage,
      setItem: async (key: string, value: string) => {
        // Counts as one write, so that a file fault can fall on the saving of the cursors too.
        files.deleteFile(key);
        await this.keyValueStorage.setItem(key, value);
      },
    };
    const config = { apiUrl: '' };
    return { files, keyValueStorage, clock, network, appLifecycle, openWebSocket, config };
  }
}
