import { usePlatform } from '../../platform/PlatformContext';
import type { VehicleModel } from '../../services/api/types';
import { useRecordMutations } from './useRecordMutations';

/** Returns a function that adds a model to the driver's cars. */
export function useAddVehicle(): (model: VehicleModel) => Promise<void> {
  const { system } = usePlatform();
  const { saveRecord } = useRecordMutations();
  return (model) =>
    saveRecord('vehicles', {
      id: system.generateUuid(),
      modelId: model.id,
      model,
      nickname: '',
      // A driver's first car becomes primary by itself; a further one must not displace it.
      isPrimary: false,
      photoUrl: null,
    });
}
