import type { LocationResult, LocationService } from '../../src/services/location/location';

export interface FakeLocation extends LocationService {
  nextResult: LocationResult;
  requestCount: number;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    nextResult: { status: 'located', coordinates: { lat: 24.7136, lng: 46.6753 } },
    requestCount: 0,
    getCurrentLocation() {
      location.requestCount += 1;
      return Promise.resolve(location.nextResult);
    },
  };
  return location;
}
