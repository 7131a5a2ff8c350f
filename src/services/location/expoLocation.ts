import * as Location from 'expo-location';

import type { LocationResult, LocationService } from './location';

/** expo-location has no timeout, and a fix may never arrive under a station's roof. */
export const POSITION_TIMEOUT_MS = 15_000;

export function createExpoLocation(): LocationService {
  return {
    async getCurrentLocation() {
      try {
        const { granted } = await Location.requestForegroundPermissionsAsync();
        return granted ? await readPosition() : { status: 'denied' };
      } catch {
        return { status: 'unavailable' };
      }
    },
  };
}

function readPosition(): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(({ coords }) =>
        resolve({
          status: 'located',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}
