import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../services/ServicesProvider';

/** Returns a function that runs `action` now for a signed-in driver, and otherwise after Sign In. */
export function useRequireSignIn(): (action: () => void) => void {
  const { authStore } = useServices();
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (authStore.getState().session?.token) {
        action();
      } else {
        authStore.setState({ actionAfterSignIn: action });
        navigation.navigate('SignIn');
      }
    },
    [authStore, navigation],
  );
}
