import { type AxiosAdapter, AxiosError } from 'axios';

import { createFakeBilling, createFakeReceipt } from '../../../dev/fakes/fakeBilling';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeAppLifecycle, createFakeNetwork } from '../../../dev/fakes/fakePlatform';
import { buildEntitlement } from '../../../test/proBuilders';
import { createApiClient } from '../../api/client';
import { openProStorage } from '../../services/billing/proStorage';
import { openPurchaseStore } from '../purchaseStore';

const MINUTE_MS = 60_000;
const PRO_RESPONSE = { status: 200, data: buildEntitlement() };
const OUTAGE_RESPONSE = { status: 503, data: { code: 'STORE_UNAVAILABLE' } };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function createDevice(response: { status: number; data: object } = PRO_RESPONSE) {
  const server = { response, requestCount: 0, failingReceipt: 'none' };
  const adapter: AxiosAdapter = (config) => {
    server.requestCount += 1;
    const { receipt } = JSON.parse(config.data as string) as { receipt: string };
    const response = receipt === server.failingReceipt ? OUTAGE_RESPONSE : server.response;
    const axiosResponse = { ...response, statusText: '', headers: {}, config };
    return axiosResponse.status === 200
      ? Promise.resolve(axiosResponse)
      : Promise.reject(
          new AxiosError('Request failed', undefined, config, undefined, axiosResponse),
        );
  };
  const services = {
    billing: createFakeBilling(),
    network: createFakeNetwork(),
    appLifecycle: createFakeAppLifecycle(),
  };
  const storage = openProStorage(createFakeKeyValueStorage(), 'user').receipts;
  const onVerified = jest.fn();

  async function launch() {
    const controller = new AbortController();
    const { signal } = controller;
    const api = createApiClient('', adapter);
    const store = await openPurchaseStore({
      userId: 'user',
      services,
      api,
      storage,
      signal,
      onVerified,
    });
    await advanceTime();
    async function buyProduct() {
      await store.getState().buyProduct('sijil_pro_yearly');
      await advanceTime();
    }
    return { getState: store.getState, buyProduct, close: () => controller.abort() };
  }
  return { ...services, server, onVerified, launch };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('finishes a purchase only after the server confirms it', async () => {
  const { billing, server, launch } = createDevice(OUTAGE_RESPONSE);
  await (await launch()).buyProduct();
  expect(billing.unfinishedReceipts).toHaveLength(1);

  server.response = PRO_RESPONSE;
  await advanceTime(MINUTE_MS);

  expect(billing.unfinishedReceipts).toEqual([]);
});

test.each([
  ['a store outage', OUTAGE_RESPONSE],
  ['a rate limit', { status: 429, data: { code: 'RATE_LIMITED' } }],
  ['an uncoded response of a proxy', { status: 403, data: {} }],
])('keeps verifying through an hour of %s', async (_name, response) => {
  const { server, onVerified, launch } = createDevice(response);
  const { buyProduct, getState } = await launch();
  await buyProduct();
  await advanceTime(60 * MINUTE_MS);
  expect(getState().verificationPhase).toBe('retrying');

  server.response = PRO_RESPONSE;
  await advanceTime(MINUTE_MS);

  expect(onVerified).toHaveBeenCalledWith(PRO_RESPONSE.data);
  expect(getState().verificationPhase).toBe('idle');
});

test('verifies a new purchase while an older receipt keeps failing', async () => {
  const { billing, server, onVerified, launch } = createDevice();
  server.failingReceipt = 'older';
  billing.deliverPurchase(createFakeReceipt({ payload: 'older', transactionId: 'older' }));

  await (await launch()).buyProduct();
  await advanceTime(MINUTE_MS);

  expect(onVerified).toHaveBeenCalledTimes(1);
});

test('retries at once when the device reconnects', async () => {
  const { network, server, onVerified, launch } = createDevice(OUTAGE_RESPONSE);
  await (await launch()).buyProduct();
  server.response = PRO_RESPONSE;

  network.setOnline(true);
  await advanceTime();

  expect(onVerified).toHaveBeenCalled();
});

test('resumes from its own storage after a relaunch without the store', async () => {
  const { billing, server, onVerified, launch } = createDevice(OUTAGE_RESPONSE);
  const app = await launch();
  await app.buyProduct();
  app.close();
  billing.availability = 'unavailable';
  server.response = PRO_RESPONSE;

  await launch();

  expect(onVerified).toHaveBeenCalledTimes(1);
});

test('verifies a purchase that completed while the app was closed', async () => {
  const { billing, onVerified, launch } = createDevice();
  billing.deliverPurchase(createFakeReceipt());

  await launch();

  expect(onVerified).toHaveBeenCalledTimes(1);
});

test('does not send a confirmed receipt again after a relaunch', async () => {
  const { server, launch } = createDevice();
  await (await launch()).buyProduct();

  await launch();

  expect(server.requestCount).toBe(1);
});

test('stops retrying when the session closes', async () => {
  const { server, launch } = createDevice(OUTAGE_RESPONSE);
  const { buyProduct, close } = await launch();
  await buyProduct();

  close();
  await advanceTime(10 * MINUTE_MS);

  expect(server.requestCount).toBe(1);
});

test.each([
  [400, 'RECEIPT_INVALID', 'refused', 1],
  [409, 'PURCHASE_PENDING', 'pendingApproval', 1],
  [409, 'RECEIPT_OWNED_BY_OTHER_ACCOUNT', 'ownedByOtherAccount', 0],
])(
  '%i %s ends as %s with %i unfinished purchases',
  async (status, code, outcome, unfinishedCount) => {
    const { billing, launch } = createDevice({ status, data: { code } });
    const { buyProduct, getState } = await launch();

    await buyProduct();

    expect(getState()).toMatchObject({ outcome, verificationPhase: 'idle' });
    expect(billing.unfinishedReceipts).toHaveLength(unfinishedCount);
  },
);

test('reports a valid receipt whose subscription has ended', async () => {
  const { launch } = createDevice({ status: 200, data: buildEntitlement({ tier: 'free' }) });
  const { buyProduct, getState } = await launch();

  await buyProduct();

  expect(getState().outcome).toBe('subscriptionEnded');
});

test('reports a cancelled purchase without asking the server', async () => {
  const { billing, server, launch } = createDevice();
  billing.nextPurchaseStatus = 'cancelled';
  const { buyProduct, getState } = await launch();

  await buyProduct();

  expect(getState().outcome).toBe('cancelled');
  expect(server.requestCount).toBe(0);
});

test('reports a store failure and allows another attempt', async () => {
  const { billing, launch } = createDevice();
  billing.availability = 'unavailable';
  const { buyProduct, getState } = await launch();

  await buyProduct();

  expect(getState()).toMatchObject({ outcome: 'storeFailed', storeAction: undefined });
});

test('restores when the store account already owns the product', async () => {
  const { billing, onVerified, launch } = createDevice();
  billing.nextPurchaseStatus = 'alreadyOwned';
  billing.ownedReceipts = [createFakeReceipt()];

  await (await launch()).buyProduct();

  expect(onVerified).toHaveBeenCalledTimes(1);
});

test('a double tap starts one purchase', async () => {
  const { billing, launch } = createDevice();
  const { buyProduct } = await launch();

  await Promise.all([buyProduct(), buyProduct()]);

  expect(billing.purchaseRequests).toHaveLength(1);
});

test('a cancelled restore reports nothing', async () => {
  const { billing, launch } = createDevice();
  billing.isRestoreCancelled = true;
  const { getState } = await launch();

  await getState().restorePurchases();

  expect(getState().outcome).toBeUndefined();
});
