import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';

import { readData } from '../../services/api/client';
import { ApiError } from '../../services/api/errors';
import { useServices } from '../../services/ServicesProvider';
import { showFieldErrors } from '../data/showFieldErrors';
import { useErrorMessage } from '../data/useErrorMessage';
import { useToast } from '../useToast';
import { createPasswordSchema } from './credentialSchemas';
import { useCurrentUser } from './useCurrentUser';

interface PasswordValues {
  currentPassword: string;
  password: string;
}

export interface SetPasswordState {
  form: UseFormReturn<PasswordValues>;
  hasPassword: boolean;
  needsCurrentPassword: boolean;
  errorMessage: string | null;
  submitPassword(): Promise<void>;
}

export function useSetPassword(): SetPasswordState {
  const { t } = useTranslation();
  const { accounts, authStore } = useServices();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const hasPassword = useCurrentUser()?.hasPassword ?? false;
  const hasSignedInWithCode = useStore(authStore, (state) => state.hasSignedInWithCode);
  const needsCurrentPassword = hasPassword && !hasSignedInWithCode;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = useForm<PasswordValues>({
    defaultValues: { currentPassword: '', password: '' },
    resolver: zodResolver(
      z.object({
        currentPassword: z
          .string()
          .min(needsCurrentPassword ? 1 : 0, t('common.validation.required')),
        password: createPasswordSchema(t),
      }),
    ),
  });

  async function savePassword({ password, currentPassword }: PasswordValues): Promise<void> {
    setErrorMessage(null);
    try {
      const body = { password, currentPassword: needsCurrentPassword ? currentPassword : null };
      const { token, user } = await readData(accounts.api.PUT('/me/password', { body }));
      await accounts.signIn({ token, user });
      authStore.setState({ hasSignedInWithCode: false });
      showToast(t('account.password.saved'));
      navigation.goBack();
    } catch (error) {
      if (error instanceof ApiError && showFieldErrors(form, error.fieldErrors, t)) {
        // The server asks for the current password again once the code sign-in is too old.
        authStore.setState({ hasSignedInWithCode: false });
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
  }

  const submitPassword = form.handleSubmit(savePassword);
  return { form, hasPassword, needsCurrentPassword, errorMessage, submitPassword };
}
