import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '../../hooks/useToast';
import { readData } from '../../services/api/client';
import { useServices } from '../../services/ServicesProvider';

/**
 * Opens Sign In when the server refuses the token, reports a deleted account, and keeps the stored
 * user current.
 */
export function SessionWatcher(): null {
  const { t } = useTranslation();
  const { accounts, authStore } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const session = useStore(authStore, (state) => state.session);

  useEffect(
    () =>
      authStore.subscribe((state, previousState) => {
        if (previousState.session?.token && state.session?.token === null) {
          navigation.navigate('SignIn');
        }
        if (!previousState.isAccountDeleted && state.isAccountDeleted) {
          showToast(t('errors.codes.account_deleted'), 'info');
        }
      }),
    [authStore, navigation, showToast, t],
  );

  // `isEditor` changes on the server, without a new sign-in.
  useQuery({
    queryKey: ['currentUser', session?.user.id],
    enabled: !!session?.token,
    gcTime: 0,
    notifyOnChangeProps: [],
    async queryFn({ signal }) {
      await accounts.updateUser(await readData(accounts.api.GET('/me', { signal })));
      return null;
    },
  });

  return null;
}
