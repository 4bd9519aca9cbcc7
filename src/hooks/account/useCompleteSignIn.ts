import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../navigation/types';
import type { SignInResponse } from '../../services/api/types';
import { useServices } from '../../services/ServicesProvider';
import { useToast } from '../useToast';

export type SignInMethod = 'password' | 'code';

export type CompleteSignIn = (response: SignInResponse, method: SignInMethod) => Promise<void>;

/** Returns a function that stores the session, closes Sign In and runs the waiting action. */
export function useCompleteSignIn(): CompleteSignIn {
  const { t } = useTranslation();
  const { accounts, authStore } = useServices();
  const navigation = useNavigation<StackScreenProps<'SignIn'>['navigation']>();
  const showToast = useToast();

  // Closing Sign In cancels the action that waited for it.
  useEffect(() => () => authStore.setState({ actionAfterSignIn: null }), [authStore]);

  return async ({ token, user, isNewAccount }, method) => {
    await accounts.signIn({ token, user });
    const { actionAfterSignIn } = authStore.getState();
    authStore.setState({ actionAfterSignIn: null, hasSignedInWithCode: method === 'code' });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    if (isNewAccount) {
      showToast(t('account.signIn.newAccount', { email: user.email }), 'info');
    } else if (!actionAfterSignIn) {
      showToast(t('account.signIn.signedIn'));
    }
    actionAfterSignIn?.();
  };
}
