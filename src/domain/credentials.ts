import { removeBidiControls } from './bidiControls';
import { FIELD_LIMITS } from './fieldLimits.gen';

export const MIN_PASSWORD_LENGTH = FIELD_LIMITS.Password.minLength;

const EMAIL_PATTERN = /^[^\s@(),:;<>[\]\\"]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

export function normalizeEmail(text: string): string {
  return removeBidiControls(text).trim();
}

export function isEmailAddress(email: string): boolean {
  return email.length <= FIELD_LIMITS.Email.maxLength && EMAIL_PATTERN.test(email);
}

/** The minimum counts characters, and the maximum counts UTF-8 bytes. */
export function findPasswordError(password: string): 'tooShort' | 'tooLong' | undefined {
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) return 'tooShort';
  if (new TextEncoder().encode(password).length > FIELD_LIMITS.Password.maxLength) return 'tooLong';
  return undefined;
}
