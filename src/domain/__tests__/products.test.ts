import { calculateSavingsPercent, getManagementUrl, type Product } from '../products';

const buildProduct = (period: Product['period'], price: number): Product => ({
  id: period,
  period,
  price,
  displayPrice: String(price),
});

describe('calculateSavingsPercent', () => {
  test.each([
    [79.99, 9.99, 33],
    [60, 10, 50],
    [60.01, 10, 49],
    [130, 10, 0],
    [60, 0, 0],
  ])('%d a year against %d a month saves %i percent', (yearlyPrice, monthlyPrice, expected) => {
    const yearly = buildProduct('year', yearlyPrice);
    const products = [yearly, buildProduct('month', monthlyPrice)];
    expect(calculateSavingsPercent(yearly, products)).toBe(expected);
  });

  test('is 0 for the monthly product', () => {
    const monthly = buildProduct('month', 10);
    expect(calculateSavingsPercent(monthly, [monthly])).toBe(0);
  });

  test('is 0 when the store sells no monthly product', () => {
    const yearly = buildProduct('year', 60);
    expect(calculateSavingsPercent(yearly, [yearly])).toBe(0);
  });
});

test('getManagementUrl names the product and the app for Google Play', () => {
  expect(
    getManagementUrl({ platform: 'android', productId: 'sijil_pro_yearly' }, 'app.sijil'),
  ).toBe(
    'https://play.google.com/store/account/subscriptions?sku=sijil_pro_yearly&package=app.sijil',
  );
});
