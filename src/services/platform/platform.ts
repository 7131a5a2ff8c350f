import type { ComponentType, PropsWithChildren } from 'react';

import type { DistanceUnit, Locale } from '../../domain/records';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds of the device's clock, which the user can change. */
  now(): number;
  /** Milliseconds that never decrease, and that stop while the device sleeps. */
  monotonicNow(): number;
}

export interface Network {
  /** True until the device reports that it has no connection. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive` is iOS only: the app switcher, or a system prompt such as Face ID. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** The first of the device's languages that the app supports, or English. */
  language: Locale;
  /** ISO 3166-1 alpha-2. */
  region: string | undefined;
  currency: string;
  distanceUnit: DistanceUnit;
  decimalSeparator: '.' | ',';
}

export interface LayoutDirection {
  /** Constant until the app reloads. */
  readonly isRightToLeft: boolean;
  reloadWithDirection(isRightToLeft: boolean): Promise<void>;
}

/** Lays out its children in `direction`. */
export type DirectionProviderComponent = ComponentType<
  PropsWithChildren<{ direction: 'ltr' | 'rtl' }>
>;

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface AppConfig {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  /** The iOS bundle identifier and Android package name. */
  applicationId: string;
  version: string;
}
