import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { readData } from '../../services/api/client';
import { ApiError } from '../../services/api/errors';
import { useLanguage } from '../../stores/preferencesStore';
import { showFieldErrors } from '../data/showFieldErrors';
import { useApi } from '../data/useApi';
import { useErrorMessage } from '../data/useErrorMessage';
import { createEmailSchema, createPasswordSchema } from './credentialSchemas';
import { type CompleteSignIn, type SignInMethod, useCompleteSignIn } from './useCompleteSignIn';
import { useCurrentUser, useIsSessionExpired } from './useCurrentUser';

interface SignInValues {
  method: SignInMethod;
  email: string;
  password: string;
}

export interface SignInState {
  form: UseFormReturn<SignInValues>;
  method: SignInMethod;
  /** The address that received a code. While it is set, the screen asks for the code. */
  codeRecipient: string | null;
  errorMessage: string | null;
  isSubmitting: boolean;
  selectMethod(method: SignInMethod): void;
  submitCredentials(): void;
  changeAddress(): void;
  completeSignIn: CompleteSignIn;
}

export function useSignIn(): SignInState {
  const { t } = useTranslation();
  const api = useApi();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const completeSignIn = useCompleteSignIn();
  const user = useCurrentUser();
  const isSessionExpired = useIsSessionExpired();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // A driver who is still signed in came to verify the address or to reset the password.
  const needsCode = user !== null && (!isSessionExpired || !user.hasPassword);
  const email = createEmailSchema(t);
  const form = useForm<SignInValues>({
    defaultValues: {
      method: needsCode ? 'code' : 'password',
      email: user?.email ?? '',
      password: '',
    },
    resolver: zodResolver(
      z.discriminatedUnion('method', [
        z.object({ method: z.literal('password'), email, password: createPasswordSchema(t) }),
        z.object({ method: z.literal('code'), email, password: z.string() }),
      ]),
    ),
  });

  const submission = useMutation({
    async mutationFn({ method, email, password }: SignInValues) {
      if (method === 'password') {
        const body = { email, password, language };
        await completeSignIn(await readData(api.POST('/auth/password', { body })), method);
      } else {
        await api.POST('/auth/code/request', { body: { email, language } });
        setCodeRecipient(email);
      }
    },
    onError(error) {
      if (!(error instanceof ApiError && showFieldErrors(form, error.fieldErrors, t))) {
        setErrorMessage(getErrorMessage(error));
      }
    },
  });

  return {
    form,
    method: useWatch({ control: form.control, name: 'method' }),
    codeRecipient,
    errorMessage,
    isSubmitting: submission.isPending,
    completeSignIn,
    selectMethod(method) {
      setErrorMessage(null);
      form.setValue('method', method);
    },
    submitCredentials() {
      if (!submission.isPending) {
        setErrorMessage(null);
        void form.handleSubmit((values) => submission.mutate(values))();
      }
    },
    changeAddress: () => setCodeRecipient(null),
  };
}
