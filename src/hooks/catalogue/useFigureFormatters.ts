import { useTranslation } from 'react-i18next';

import type { Figure } from '../../domain/comparison';
import { useFormat } from '../useFormat';

/** Formats each figure of a model, or a difference in it, with its unit. */
export function useFigureFormatters(): Record<Figure, (value: number) => string> {
  const { t } = useTranslation();
  const { formatMoney, formatDistance, formatEnergy, formatSeconds, formatPower } = useFormat();
  return {
    priceTry: formatMoney,
    wltpCombinedKm: formatDistance,
    wltpCityKm: formatDistance,
    batteryKwh: (value) => formatEnergy(value, 2),
    accel0to100S: formatSeconds,
    dcChargeMin: (value) => t('common.units.minutes', { value }),
    dcMaxKw: formatPower,
  };
}
