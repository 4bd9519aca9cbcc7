import type { TFunction } from 'i18next';
import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';

export const PASSWORD_LIMITS = schemaLimits.PasswordSignInInput.password;
export const CODE_LENGTH = schemaLimits.CodeVerificationInput.code.maxLength;

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, t('common.validation.required'))
    .regex(z.regexes.html5Email, t('account.signIn.invalidEmail'))
    .toLowerCase();
}

/** A password is never trimmed: its spaces count. */
export function createPasswordSchema(t: TFunction): z.ZodType<string, string> {
  const { minLength, maxLength } = PASSWORD_LIMITS;
  return z
    .string()
    .min(minLength, t('common.validation.minLength', { limit: minLength }))
    .max(maxLength, t('common.validation.maxLength', { limit: maxLength }));
}
