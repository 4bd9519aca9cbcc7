import { usePlatform } from '../../platform/PlatformContext';
import type { VehicleModel } from '../../services/api/types';
import { useRecordMutations } from './useRecordMutations';

/** Returns a function that adds a model to the driver's cars and resolves to the new car's id. */
export function useAddVehicle(): (model: VehicleModel, nickname?: string) => Promise<string> {
  const { system } = usePlatform();
  const { saveRecord } = useRecordMutations();
  return async (model, nickname = '') => {
    const id = system.generateUuid();
    // A driver's first car becomes primary by itself; a further one must not displace it.
    const isPrimary = false;
    await saveRecord('vehicles', {
      id,
      modelId: model.id,
      model,
      nickname,
      isPrimary,
      photoUrl: null,
    });
    return id;
  };
}
