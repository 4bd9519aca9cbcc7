import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Savings } from '../../domain/savings';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { HighlightCard } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

export function SavingsCard({ savings }: { savings: Savings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatMoney, formatNumber, formatPricePerLitre } = useFormat();
  const isNegative = savings.savingsTry < 0;
  return (
    <HighlightCard testID="log-savings">
      <Row align="flex-start">
        <Column accessible isFlexible gap="xxs">
          <AppText variant="captionStrong" color="onHighlightAccent">
            {t('log.savings.title')}
          </AppText>
          <AppText variant="largeFigure" color={isNegative ? 'onHighlightError' : 'onHighlight'}>
            {formatMoney(savings.savingsTry)}
          </AppText>
        </Column>
        <IconButton
          icon="options-outline"
          variant="plain"
          color="onHighlight"
          label={t('log.savings.edit')}
          onPress={() => navigation.navigate('DrivingSettings')}
        />
      </Row>
      <Column gap="xs">
        {isNegative && <AppText color="onHighlight">{t('log.savings.negative')}</AppText>}
        {savings.distanceKm > 0 && (
          <AppText color="onHighlight">
            {t('log.savings.comparison', {
              distance: formatDistance(Math.round(savings.distanceKm)),
              petrolCost: formatMoney(savings.petrolCostTry),
            })}
          </AppText>
        )}
        <AppText variant="caption" color="onHighlightMuted">
          {t('log.savings.assumption', {
            price: formatPricePerLitre(savings.petrolPriceTryPerL),
            consumption: formatNumber(savings.petrolLPer100Km, 1),
          })}
        </AppText>
      </Column>
    </HighlightCard>
  );
}
