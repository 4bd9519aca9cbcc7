import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVehicleName } from '../../domain/vehicleName';
import type { Vehicle } from '../../services/api/types';
import { Chip, ChipRow } from '../Chip';

interface VehicleChipsProps {
  vehicles: Vehicle[];
  selectedId: string | undefined;
  onSelect(vehicleId: string): void;
}

export function VehicleChips({ vehicles, selectedId, onSelect }: VehicleChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('car.vehicles')}>
      <ChipRow>
        {vehicles.map((vehicle) => (
          <Chip
            key={vehicle.id}
            role="radio"
            icon={vehicle.isPrimary ? 'star' : undefined}
            label={getVehicleName(vehicle)}
            isSelected={vehicle.id === selectedId}
            onPress={() => onSelect(vehicle.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
