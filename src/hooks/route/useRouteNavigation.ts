import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { TabScreenProps } from '../../navigation/types';
import type { RouteScreenState } from './useRouteScreen';

/** Applies the `modelId` parameter once, and returns from a plan to the form on Android's back. */
export function useRouteNavigation(
  trip: RouteScreenState,
  { route, navigation }: TabScreenProps<'Route'>,
): void {
  const modelId = route.params?.modelId;
  const applyModelParameter = useEffectEvent((id: string) => {
    trip.selectModel(id);
    trip.editTrip();
    navigation.setParams({ modelId: undefined });
  });
  useEffect(() => {
    if (modelId && trip.isRestored) {
      applyModelParameter(modelId);
    }
  }, [modelId, trip.isRestored]);

  const handlesBackPress = useIsFocused() && trip.view.status !== 'editing';
  const returnToForm = useEffectEvent(() => {
    trip.editTrip();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !handlesBackPress) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => returnToForm());
    return () => subscription.remove();
  }, [handlesBackPress]);
}
