import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculatePetrolCost } from '../../domain/tripCosts';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { HighlightCard } from '../Card';
import { Column } from '../Stack';

interface PetrolCostCardProps {
  distanceKm: number;
  petrolLPer100Km: number;
  petrolPriceTryPerL: number | null;
}

export function PetrolCostCard({
  distanceKm,
  petrolLPer100Km,
  petrolPriceTryPerL,
}: PetrolCostCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatUnitPrice } = useFormat();
  return (
    <HighlightCard>
      <Column gap="xxs" aria-live="polite">
        <AppText variant="captionStrong" color="onHighlightAccent">
          {t('catalogue.trip.petrolTitle')}
        </AppText>
        {petrolPriceTryPerL === null ? (
          <AppText color="onHighlight">{t('catalogue.trip.petrolPrompt')}</AppText>
        ) : (
          <>
            <AppText variant="largeFigure" color="onHighlight">
              {formatMoney(
                Math.round(calculatePetrolCost(distanceKm, petrolLPer100Km, petrolPriceTryPerL)),
              )}
            </AppText>
            <AppText variant="caption" color="onHighlightMuted">
              {t('catalogue.trip.petrolNote', {
                consumption: formatNumber(petrolLPer100Km, 2),
                price: formatUnitPrice(petrolPriceTryPerL),
              })}
            </AppText>
          </>
        )}
      </Column>
    </HighlightCard>
  );
}
