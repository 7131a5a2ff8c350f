import type { DistanceUnit, Settings, User } from './records';

export type EditableSettings = Omit<Settings, 'id' | 'updatedAt'> & { defaultUnit: DistanceUnit };

/** Until the settings record is pulled, the values that came with the sign-in apply. */
export function resolveSettings(user: User, settings: Settings | undefined): EditableSettings {
  const { displayName, locale, theme, currency, biometricLock, defaultUnit } = settings ?? user;
  return { displayName, locale, theme, currency, biometricLock, defaultUnit: defaultUnit ?? 'km' };
}
