import { DEFAULT_TRIP_INPUTS, type TripInputs, tripInputsSchema } from '../../domain/tripInputs';
import type { VehicleModel } from '../../services/api/types';
import { usePrimaryVehicle, useVehicles } from '../data/useRecords';
import { type StoredValueDefinition, useStoredValue } from '../data/useStoredValue';
import { useVehicleModels } from '../data/useVehicleModels';

const TRIP_INPUTS: StoredValueDefinition<TripInputs> = {
  key: 'tripInputs',
  version: 1,
  schema: tripInputsSchema,
  defaultValue: DEFAULT_TRIP_INPUTS,
};

export interface TripInputsState {
  /** False until the last trip's inputs have been read from storage. */
  isRestored: boolean;
  inputs: TripInputs;
  /** The chosen model, or the primary profile car's if none is chosen or it no longer exists. */
  model: VehicleModel | undefined;
  isProfileCar: boolean;
  updateInputs(changes: Partial<TripInputs>): void;
  selectModel(modelId: string): void;
}

export function useTripInputs(): TripInputsState {
  const { value, updateValue } = useStoredValue(TRIP_INPUTS);
  const catalogueModels = useVehicleModels().data ?? [];
  const ownedModels = useVehicles().map(({ model }) => model);
  const profileModel = usePrimaryVehicle()?.model;
  const inputs = value ?? DEFAULT_TRIP_INPUTS;
  const model =
    [...catalogueModels, ...ownedModels].find(({ id }) => id === inputs.modelId) ?? profileModel;

  function updateInputs(changes: Partial<TripInputs>): void {
    updateValue((current) => ({ ...current, ...changes }));
  }

  return {
    isRestored: value !== undefined,
    inputs,
    model,
    isProfileCar: model !== undefined && model.id === profileModel?.id,
    updateInputs,
    selectModel: (modelId) =>
      updateInputs({ modelId: modelId === profileModel?.id ? null : modelId }),
  };
}
