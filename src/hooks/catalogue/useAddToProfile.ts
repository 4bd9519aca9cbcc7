import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleModel } from '../../services/api/types';
import { formatModelName } from '../../utils/vehicleModel';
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
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const addVehicle = useAddVehicle();
  const isInProfile = useVehicles().some(({ modelId }) => modelId === model.id);
  const [isAdding, setIsAdding] = useState(false);

  async function addModel(): Promise<void> {
    setIsAdding(true);
    try {
      await addVehicle(model);
      showToast(t('catalogue.detail.added', { name: formatModelName(model) }));
    } catch {
      showToast(t('catalogue.detail.addFailed'), 'error');
    } finally {
      setIsAdding(false);
    }
  }

  return { isInProfile, isAdding, addToProfile: () => requireSignIn(() => void addModel()) };
}
