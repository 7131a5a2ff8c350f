import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '../../src/api/apiError';
import type { components } from '../../src/api/schema.gen';
import { isRejected, type Operation } from '../../src/domain/operations';
import { type Account, registerAccount } from './account';
import { createNetworkError, Device, type RequestInterceptor } from './device';
import { createRandom, type Random } from './random';
import { pickChange } from './randomChanges';
import { WriteLog } from './writeLog';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const LOSS_PROBABILITY = 0.02;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_OFFSETS_MS = [0, 0, 4 * MINUTE_MS, -4 * MINUTE_MS, 3 * DAY_MS, -3 * DAY_MS];

/**
 * Three devices and two accounts under seeded random actions and faults. Rounds run concurrently
 * against the real server, so the seed fixes the random choices but not the timing.
 */
export class Simulation {
  readonly devices: Device[];
  /** No fault is injected into the server, so any 5xx response is a defect. */
  readonly serverErrors: string[] = [];
  private readonly logs = new Map<Account, WriteLog>();
  private readonly random: Random;
  private lossProbability = LOSS_PROBABILITY;
  private serial = 0;

  static async create(server: { apiUrl: string }, seed: number) {
    return new Simulation([await registerAccount(server), await registerAccount(server)], seed);
  }

  private constructor(
    readonly accounts: readonly [Account, Account],
    seed: number,
  ) {
    this.random = createRandom(`actions ${seed}`);
    this.devices = Array.from({ length: DEVICE_COUNT }, (_, index) => {
      const device = new Device(accounts[0]);
      device.interceptRequest = this.createInterceptor(device, createRandom(`${seed} ${index}`));
      return device;
    });
  }

  getLog(account: Account): WriteLog {
    const log = this.logs.get(account) ?? new WriteLog();
    this.logs.set(account, log);
    return log;
  }

  async runSteps() {
    const actions = this.listActions().flatMap(([weight, action]) =>
      Array.from({ length: weight }, () => action),
    );
    for (let step = 0; step < STEP_COUNT; step++) {
      const device = this.random.pickItem(this.devices);
      if (!device.isRunning) await this.launch(device);
      if (device.isRunning) await this.random.pickItem(actions)(device);
      await sleep(this.random.nextInteger(4));
    }
  }

  /** Ends all faults, and has every device push its changes of `account` and pull the others'. */
  async converge(account: Account) {
    this.lossProbability = 0;
    for (const device of this.devices) {
      device.stop();
      device.files.nextFault = undefined;
      device.network.setOnline(true);
      await device.launch(account);
    }
    const syncAll = () => Promise.all(this.devices.map((device) => device.runSync()));
    await syncAll();
    await syncAll();
  }

  stop() {
    this.devices.forEach((device) => device.stop());
  }

  private listActions(): [weight: number, action: (device: Device) => unknown][] {
    const { random } = this;
    return [
      [40, (device) => this.saveChanges(device)],
      [5, () => this.saveSimultaneously()],
      [14, (device) => device.runSync()],
      [8, (device) => device.network.setOnline(random.nextBoolean(0.65))],
      [4, (device) => (device.clock.offsetMs = random.pickItem(CLOCK_OFFSETS_MS))],
      [8, (device) => this.scheduleFileFault(device)],
      [3, (device) => this.launch(device)],
      [3, (device) => this.switchAccount(device)],
      [1, (device) => device.account.expireToken()],
      [5, (device) => device.account.setTier(random.pickItem(['free', 'pro']))],
      [4, (device) => this.resolveRejection(device)],
    ];
  }

  private createInterceptor(device: Device, random: Random): RequestInterceptor {
    return async (config, send) => {
      const log = this.getLog(device.account);
      const operations = (config.data as { operations: Operation[] } | undefined)?.operations ?? [];
      if (random.nextBoolean(this.lossProbability)) throw createNetworkError();
      log.addPush(device, operations);
      const body = await send().catch((error: unknown) => {
        if (error instanceof ApiError && (error.status ?? 0) >= 500) {
          this.serverErrors.push(`${config.url}: ${error.code}`);
        }
        throw error;
      });
      log.addPush(device, operations, (body as components['schemas']['PushResponse']).results);
      if (random.nextBoolean(this.lossProbability)) throw createNetworkError();
      return body;
    };
  }

  /** Runs `action`, and returns false if an injected file fault made it throw. */
  private async attempt(action: () => unknown): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      if (error instanceof Error && /^injected|after a crash$/.test(error.message)) return false;
      throw error;
    }
  }

  private launch(device: Device, account = device.account) {
    return this.attempt(async () => {
      await device.launch(account);
      const vanished = this.getLog(account).findVanishedWrites(
        device,
        device.indexVisibleRecords(),
      );
      assert.equal(vanished.length, 0, `missing after a relaunch: ${JSON.stringify(vanished)}`);
    });
  }

  private scheduleFileFault(device: Device) {
    const kind = this.random.nextBoolean(0.7) ? 'crash' : 'error';
    device.files.nextFault = { kind, afterWrites: this.random.nextInteger(12) };
  }

  /** Signing out removes the files. With unsynced changes the switch is one after a 401. */
  private async switchAccount(device: Device) {
    if (device.records.unsyncedChanges.length === 0 && this.random.nextBoolean(0.5)) {
      this.getLog(device.account).addSignOut(device);
      await this.attempt(() => device.signOut());
    }
    await this.launch(device, this.accounts[this.random.nextBoolean(0.7) ? 0 : 1]);
  }

  private saveChanges(device: Device) {
    const visible = device.indexVisibleRecords();
    const changes = Array.from({ length: 1 + this.random.nextInteger(2) }, () =>
      pickChange(device, this.random, ++this.serial),
    );
    const changesById = new Map(
      changes.map((change) => [
        'deletedId' in change ? change.deletedId : change.record.id,
        change,
      ]),
    );
    const hasVehicleDeletion = changes.some(
      (change) => change.table === 'vehicles' && 'deletedId' in change,
    );
    if (hasVehicleDeletion && changesById.size > 1) return undefined;

    return this.attempt(() => {
      device.saveChanges(...changesById.values());
      for (const id of changesById.keys()) {
        const operation = device.records.unsyncedChanges.find(({ record }) => record.id === id);
        assert.ok(operation, `saved record ${id} is not in the queue`);
        this.getLog(device.account).addSave(device, operation, visible.get(id));
      }
    });
  }

  /** Waits until no round runs, so that the devices' pushes reach the server together. */
  private async saveSimultaneously() {
    const listRunning = () => this.devices.filter((device) => device.isRunning);
    await Promise.all(listRunning().map((device) => device.runSync()));
    await Promise.all(listRunning().map(async (device) => this.saveChanges(device)));
  }

  private async resolveRejection(device: Device) {
    const { unsyncedChanges, retryChanges, discardChanges } = device.records;
    const rejected = unsyncedChanges.filter(isRejected);
    if (rejected.length === 0) return;
    const { id, record } = this.random.pickItem(rejected);
    if (this.random.nextBoolean(0.6)) {
      await this.attempt(() => retryChanges([id]));
      return;
    }
    // Logged first, because a discard that fails in its last write has taken effect on disk.
    this.getLog(device.account).addDiscard(device, record.id);
    await this.attempt(() => discardChanges([id]));
  }
}
