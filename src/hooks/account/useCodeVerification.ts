import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { readData } from '../../services/api/client';
import { useLanguage } from '../../stores/preferencesStore';
import { useApi } from '../data/useApi';
import { useErrorMessage } from '../data/useErrorMessage';
import { useToast } from '../useToast';
import { CODE_LENGTH } from './credentialSchemas';
import type { CompleteSignIn } from './useCompleteSignIn';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_S = 30;

export interface CodeVerificationState {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResending: boolean;
  resendDelayS: number;
  /** Submits the code as soon as it is complete. */
  changeCode(text: string): void;
  submitCode(): void;
  resendCode(): void;
}

export function useCodeVerification(
  email: string,
  completeSignIn: CompleteSignIn,
): CodeVerificationState {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const api = useApi();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const countdown = useCountdown(RESEND_DELAY_S);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    haptics.playError();
    setErrorMessage(getErrorMessage(error));
  }

  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const body = { email, code: enteredCode, language };
      await completeSignIn(await readData(api.POST('/auth/code/verify', { body })), 'code');
    },
    onError: showError,
  });

  const codeRequest = useMutation({
    mutationFn: () => api.POST('/auth/code/request', { body: { email, language } }),
    onError: showError,
    onSuccess() {
      setCode('');
      setErrorMessage(undefined);
      countdown.restart();
      showToast(t('account.code.resent'));
    },
  });

  function verifyCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('account.code.incomplete'));
    } else if (!verification.isPending) {
      verification.mutate(enteredCode);
    }
  }

  return {
    code,
    errorMessage,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    resendDelayS: countdown.remainingS,
    changeCode(text) {
      // A pasted code may hold spaces.
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      if (digits === code) {
        return;
      }
      setCode(digits);
      setErrorMessage(undefined);
      if (digits.length === CODE_LENGTH) {
        verifyCode(digits);
      }
    },
    submitCode: () => verifyCode(code),
    resendCode: () => codeRequest.mutate(),
  };
}
