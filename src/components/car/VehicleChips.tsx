import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getShortVehicleName, getVehicleName } from '../../domain/vehicleName';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Vehicle } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { Chip, ChipRow } from '../Chip';

/** Below 1, so that the edge of the next chip is visible. */
const LARGE_CHIP_WIDTH_RATIO = 0.75;

interface VehicleChipsProps {
  vehicles: Vehicle[];
  selectedId: string | undefined;
  onSelect(vehicleId: string): void;
}

export function VehicleChips({ vehicles, selectedId, onSelect }: VehicleChipsProps): ReactElement {
  const { t } = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  // Truncates long model names, so that two chips fit in the row, or one at large text sizes.
  const maxChipWidth = useIsLargeText()
    ? rowWidth * LARGE_CHIP_WIDTH_RATIO
    : (rowWidth - spacing.sm) / 2;
  return (
    <View role="radiogroup" aria-label={t('car.vehicles')}>
      <ChipRow>
        {vehicles.map((vehicle) => (
          <View key={vehicle.id} style={{ maxWidth: maxChipWidth }}>
            <Chip
              role="radio"
              icon={vehicle.isPrimary ? 'star' : undefined}
              label={getShortVehicleName(vehicle, vehicles)}
              accessibilityLabel={getVehicleName(vehicle)}
              isSelected={vehicle.id === selectedId}
              onPress={() => onSelect(vehicle.id)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}
