import { useNavigation } from '@react-navigation/native';

import type { RootStackParamList, StackScreenProps } from '../../navigation/types';
import { useToast } from '../useToast';

/**
 * Returns a function that shows `message` and closes the form. If the form lies directly above the
 * tabs, it opens `tab`, so that the change is visible.
 */
export function useCloseForm(): (message: string, tab?: RootStackParamList['Tabs']) => void {
  const navigation = useNavigation<StackScreenProps<keyof RootStackParamList>['navigation']>();
  const showToast = useToast();
  return (message, tab) => {
    showToast(message);
    if (tab && navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', tab);
    } else {
      navigation.goBack();
    }
  };
}
