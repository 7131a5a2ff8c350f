import { createExpoLocation, POSITION_TIMEOUT_MS } from '../expoLocation';

const mockRequestPermission = jest.fn();
const mockGetPosition = jest.fn();

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: () => mockRequestPermission() as unknown,
  getCurrentPositionAsync: (options: unknown) => mockGetPosition(options) as unknown,
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockRequestPermission.mockReset().mockResolvedValue({ granted: true });
  mockGetPosition.mockReset().mockResolvedValue({ coords: { latitude: 24.7, longitude: 46.6 } });
});
afterEach(() => jest.useRealTimers());

it('reads the position at balanced accuracy', async () => {
  await expect(createExpoLocation().getCurrentLocation()).resolves.toEqual({
    status: 'located',
    coordinates: { lat: 24.7, lng: 46.6 },
  });
  expect(mockGetPosition).toHaveBeenCalledWith({ accuracy: 3 });
});

it('reads no position when the permission is denied', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });
  await expect(createExpoLocation().getCurrentLocation()).resolves.toEqual({ status: 'denied' });
  expect(mockGetPosition).not.toHaveBeenCalled();
});

it('reports unavailable when location services are off', async () => {
  mockGetPosition.mockRejectedValue(new Error('Location services are disabled'));
  await expect(createExpoLocation().getCurrentLocation()).resolves.toEqual({
    status: 'unavailable',
  });
});

it('reports unavailable when no position arrives before the timeout', async () => {
  mockGetPosition.mockReturnValue(new Promise(() => undefined));
  const result = createExpoLocation().getCurrentLocation();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
  await expect(result).resolves.toEqual({ status: 'unavailable' });
});
