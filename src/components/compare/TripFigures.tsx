import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareValues, mapPair, type Pair } from '../../domain/comparison';
import { hasUnreachableLeg, type RoutePlan } from '../../domain/routePlan';
import { DEFAULT_TRIP_INPUTS } from '../../domain/tripInputs';
import type { TripPrices } from '../../hooks/catalogue/useTripPrices';
import { useFormat } from '../../hooks/useFormat';
import type { VehicleModel } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { formatModelName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { ComparisonRow } from './ComparisonRow';
import { PetrolCostCard } from './PetrolCostCard';
import { TripPriceFields } from './TripPriceFields';

interface TripFiguresProps {
  models: Pair<VehicleModel>;
  plans: Pair<RoutePlan>;
  prices: TripPrices;
}

export function TripFigures({ models, plans, prices }: TripFiguresProps): ReactElement {
  const { t } = useTranslation();
  const {
    formatNumber,
    formatDuration,
    formatMoney,
    formatEnergy,
    formatDistance,
    formatPercent,
    formatPricePerKwh,
  } = useFormat();
  const modelNames = mapPair(models, formatModelName);
  const energyPriceTry = prices.energy.priceTry;
  // A petrol car makes no detour to a charger, so the shorter route is nearer to its distance.
  const distanceKm = Math.min(...plans.map((plan) => plan.distanceKm));
  // A plan with an unreachable leg omits the charging that the gap needs, so it must not win.
  const completePlans = mapPair(plans, (plan) => (hasUnreachableLeg(plan) ? null : plan));
  const stopCounts = mapPair(completePlans, (plan) => plan && plan.stops.length);
  const durationsMin = mapPair(completePlans, (plan) => plan && Math.round(plan.totalDurationMin));
  const costsTry = mapPair(plans, (plan) =>
    energyPriceTry === null ? null : Math.round(plan.energyKwh * energyPriceTry),
  );

  return (
    <>
      <Card style={{ gap: spacing.lg, padding: spacing.md }}>
        {modelNames
          .filter((_, index) => !completePlans[index])
          .map((name) => (
            <Notice key={name} tone="error" message={t('catalogue.trip.unreachable', { name })} />
          ))}
        <ComparisonRow
          label={t('catalogue.trip.stopCount')}
          modelNames={modelNames}
          comparison={compareValues(stopCounts, 'lower')}
          formatValue={formatNumber}
        />
        <ComparisonRow
          label={t('catalogue.trip.totalTime')}
          modelNames={modelNames}
          comparison={compareValues(durationsMin, 'lower')}
          formatValue={formatDuration}
        />
        <ComparisonRow
          label={t('catalogue.trip.energyCost')}
          modelNames={modelNames}
          comparison={compareValues(costsTry, 'lower')}
          formatValue={formatMoney}
          notes={mapPair(plans, (plan) => formatEnergy(plan.energyKwh, 0))}
        />
        <AppText variant="caption" color="muted">
          {t('catalogue.trip.assumption', {
            distance: formatDistance(distanceKm),
            charge: formatPercent(DEFAULT_TRIP_INPUTS.startPct),
          })}{' '}
          {energyPriceTry === null
            ? t('catalogue.trip.energyPrompt')
            : t('catalogue.trip.energyNote', { price: formatPricePerKwh(energyPriceTry) })}
        </AppText>
      </Card>
      <PetrolCostCard
        distanceKm={distanceKm}
        petrolLPer100Km={prices.petrolLPer100Km}
        petrolPriceTryPerL={prices.petrol.priceTry}
      />
      <TripPriceFields prices={prices} />
    </>
  );
}
