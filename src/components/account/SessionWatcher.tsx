import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { readData } from '../../services/api/client';
import { useServices } from '../../services/ServicesProvider';

/** Opens Sign In when the server refuses the token, and keeps the stored user current. */
export function SessionWatcher(): null {
  const { accounts, authStore } = useServices();
  const navigation = useNavigation();
  const session = useStore(authStore, (state) => state.session);

  useEffect(
    () =>
      authStore.subscribe((state, previousState) => {
        if (previousState.session?.token && state.session?.token === null) {
          navigation.navigate('SignIn');
        }
      }),
    [authStore, navigation],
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
