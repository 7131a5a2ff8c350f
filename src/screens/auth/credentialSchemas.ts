import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  findPasswordError,
  isEmailAddress,
  MIN_PASSWORD_LENGTH,
  normalizeEmail,
} from '../../domain/credentials';

export function createEmailSchema(t: TFunction) {
  return z
    .string()
    .overwrite(normalizeEmail)
    .min(1, t('auth.errors.emailRequired'))
    .refine(isEmailAddress, t('auth.errors.invalidEmail'));
}

export function createCurrentPasswordSchema(t: TFunction) {
  return z.string().min(1, t('auth.errors.passwordRequired'));
}

export function createNewPasswordSchema(t: TFunction) {
  return z.string().superRefine((password, context) => {
    const error = findPasswordError(password);
    if (error) context.addIssue(t(`auth.errors.${error}`, { minimum: MIN_PASSWORD_LENGTH }));
  });
}
