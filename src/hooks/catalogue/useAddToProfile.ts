import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle, VehicleModel } from '../../services/api/types';
import { useServices } from '../../services/ServicesProvider';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { useAddVehicle } from '../data/useAddVehicle';
import { useVehicles } from '../data/useRecords';
import { useToast } from '../useToast';

interface AddToProfileState {
  isInProfile: boolean;
  isAdding: boolean;
  /** For a guest, opens Sign In and adds the model afterwards. */
  addToProfile(): void;
}

export function useAddToProfile(model: VehicleModel): AddToProfileState {
  const { t } = useTranslation();
  const { accounts } = useServices();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const addVehicle = useAddVehicle();
  const isOfModel = ({ modelId }: Vehicle): boolean => modelId === model.id;
  const isInProfile = useVehicles().some(isOfModel);
  const [isAdding, setIsAdding] = useState(false);

  /** After Sign In, the driver's cars are not on the phone yet and `isInProfile` is the guest's. */
  async function fetchIsInProfile(): Promise<boolean> {
    const { account } = accounts.store.getState();
    if (onlineManager.isOnline()) {
      // A failed read must not prevent the edit, which the queue sends later.
      await account?.cache.ensureRecords().catch(() => undefined);
    }
    return account?.getSnapshot().records.vehicles.some(isOfModel) ?? false;
  }

  async function addModel(): Promise<void> {
    setIsAdding(true);
    try {
      if (await fetchIsInProfile()) {
        showToast(t('catalogue.detail.alreadyAdded'), 'info');
      } else {
        await addVehicle(model);
        showToast(t('catalogue.detail.added'));
      }
    } catch {
      showToast(t('catalogue.detail.addFailed'), 'error');
    } finally {
      setIsAdding(false);
    }
  }

  return { isInProfile, isAdding, addToProfile: () => requireSignIn(() => void addModel()) };
}
