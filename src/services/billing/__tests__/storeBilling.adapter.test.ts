import { Platform } from 'react-native';

import type { NativeBilling, NativeOffer, NativePurchase } from '../../../../modules/billing';
import { createStoreBilling } from '../storeBilling';

const mockNativeBilling: jest.Mocked<NativeBilling> = {
  getOffers: jest.fn(),
  purchase: jest.fn(),
  getPurchases: jest.fn(),
  syncPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  addListener: jest.fn(),
};
jest.mock('../../../../modules/billing', () => ({ loadNativeBilling: () => mockNativeBilling }));

const YEARLY_OFFER: NativeOffer = {
  productId: 'sijil_pro_yearly',
  offerId: null,
  offerToken: 'base-token',
  period: 'P1Y',
  displayPrice: '$19.99',
  price: 19.99,
};
const PURCHASE: NativePurchase = {
  transactionId: '7',
  receipt: 'signed',
  isPaid: true,
  isFinished: false,
};
const RECEIPT = { platform: Platform.OS, payload: 'signed', transactionId: '7' };

beforeEach(() => {
  jest.resetAllMocks();
  mockNativeBilling.getOffers.mockResolvedValue([YEARLY_OFFER]);
  mockNativeBilling.syncPurchases.mockResolvedValue(true);
});

test('lists the yearly product before the monthly one', async () => {
  mockNativeBilling.getOffers.mockResolvedValue([
    { productId: 'sijil_pro_monthly', period: 'P1M', displayPrice: '$2.49', price: 2.49 },
    YEARLY_OFFER,
  ]);

  expect(await createStoreBilling().getProducts()).toEqual([
    { id: 'sijil_pro_yearly', period: 'year', displayPrice: '$19.99', price: 19.99 },
    { id: 'sijil_pro_monthly', period: 'month', displayPrice: '$2.49', price: 2.49 },
  ]);
});

test('leaves out a product whose period is neither a month nor a year', async () => {
  mockNativeBilling.getOffers.mockResolvedValue([{ ...YEARLY_OFFER, period: 'P6M' }]);

  expect(await createStoreBilling().getProducts()).toEqual([]);
});

test('buys the base plan, tagged with the user id', async () => {
  const trial = { ...YEARLY_OFFER, offerId: 'trial', offerToken: 'trial-token' };
  mockNativeBilling.getOffers.mockResolvedValue([trial, YEARLY_OFFER]);
  mockNativeBilling.purchase.mockResolvedValue({ status: 'completed', purchase: PURCHASE });

  const result = await createStoreBilling().buyProduct('sijil_pro_yearly', 'user-id');

  expect(mockNativeBilling.purchase).toHaveBeenCalledWith(
    'sijil_pro_yearly',
    'base-token',
    'user-id',
  );
  expect(result).toEqual({ status: 'purchased', receipt: RECEIPT });
});

test.each(['pending', 'cancelled', 'alreadyOwned'] as const)(
  'reports a purchase that is %s',
  async (status) => {
    mockNativeBilling.purchase.mockResolvedValue({ status });

    expect(await createStoreBilling().buyProduct('sijil_pro_yearly', 'user-id')).toEqual({
      status,
    });
  },
);

test('reports an unpaid purchase as pending', async () => {
  const purchase = { ...PURCHASE, isPaid: false };
  mockNativeBilling.purchase.mockResolvedValue({ status: 'completed', purchase });

  expect(await createStoreBilling().buyProduct('sijil_pro_yearly', 'user-id')).toEqual({
    status: 'pending',
  });
});

test('rejects the purchase of a product that the store does not sell', async () => {
  await expect(createStoreBilling().buyProduct('sijil_pro_monthly', 'user-id')).rejects.toThrow(
    'sijil_pro_monthly',
  );
});

test('restores finished purchases and no unpaid ones', async () => {
  mockNativeBilling.getPurchases.mockResolvedValue([
    { ...PURCHASE, isFinished: true },
    { ...PURCHASE, transactionId: '8', isPaid: false },
  ]);

  expect(await createStoreBilling().restorePurchases()).toEqual({
    status: 'restored',
    receipts: [RECEIPT],
  });
});

test('reports a cancelled password prompt on restore', async () => {
  mockNativeBilling.syncPurchases.mockResolvedValue(false);

  expect(await createStoreBilling().restorePurchases()).toEqual({ status: 'cancelled' });
});

test('lists unfinished purchases without a prompt', async () => {
  mockNativeBilling.getPurchases.mockResolvedValue([
    PURCHASE,
    { ...PURCHASE, transactionId: '8', isFinished: true },
  ]);

  expect(await createStoreBilling().listUnfinishedPurchases()).toEqual([RECEIPT]);
  expect(mockNativeBilling.syncPurchases).not.toHaveBeenCalled();
});

test('finishes a purchase by its transaction id', async () => {
  await createStoreBilling().finishPurchase({ ...RECEIPT, platform: 'ios' });

  expect(mockNativeBilling.finishPurchase).toHaveBeenCalledWith('7');
});

test('passes on only the purchase updates that are paid', () => {
  mockNativeBilling.addListener.mockImplementation((_event, emitPurchase) => {
    emitPurchase({ ...PURCHASE, isPaid: false });
    emitPurchase(PURCHASE);
    return { remove: jest.fn() };
  });
  const listener = jest.fn();

  createStoreBilling().subscribeToPurchases(listener);

  expect(listener.mock.calls).toEqual([[RECEIPT]]);
});
