import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVehicleName } from '../../domain/vehicleName';
import type { Vehicle } from '../../services/api/types';
import { Chip, ChipRow } from '../Chip';

/** Truncates long model names, so that two cars fit on the screen. */
const MAX_CHIP_WIDTH = 172;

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
          <View key={vehicle.id} style={styles.chip}>
            <Chip
              role="radio"
              icon={vehicle.isPrimary ? 'star' : undefined}
              label={getVehicleName(vehicle)}
              isSelected={vehicle.id === selectedId}
              onPress={() => onSelect(vehicle.id)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: MAX_CHIP_WIDTH } });
