import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { errors } from '../../i18n/locales/tr/errors';
import { ApiError, ConnectionError } from '../../services/api/errors';
import type { ErrorCode, FieldErrorCode } from '../../services/api/types';

const isErrorCode = (code: string): code is ErrorCode => code in errors.codes;
const isFieldErrorCode = (code: string): code is FieldErrorCode => code in errors.fieldCodes;

/** A code that this build does not know gets a general message. */
export function translateErrorCode(t: TFunction, code: string | null): string {
  return code !== null && isErrorCode(code) ? t(`errors.codes.${code}`) : t('errors.unknown');
}

export function translateFieldErrorCode(t: TFunction, code: string): string {
  return isFieldErrorCode(code) ? t(`errors.fieldCodes.${code}`) : t('errors.invalidField');
}

/** Returns a function that turns any thrown value into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      // A 5xx without a problem document comes from a proxy that cannot reach the server.
      const isGatewayError = error instanceof ApiError && !error.code && error.status >= 500;
      if (error instanceof ConnectionError || isGatewayError) {
        return t('errors.connection');
      }
      return translateErrorCode(t, error instanceof ApiError ? error.code : null);
    },
    [t],
  );
}
