export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the foreground permission if needed, then reads the position once. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}
