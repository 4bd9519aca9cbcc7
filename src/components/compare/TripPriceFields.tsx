import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { PriceInput, TripPrices } from '../../hooks/catalogue/useTripPrices';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { TextField } from '../TextField';

const MIN_FIELD_WIDTH = 120;

interface PriceFieldProps {
  label: string;
  unit: string;
  input: PriceInput;
}

function PriceField({ label, unit, input }: PriceFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column isFlexible style={{ minWidth: MIN_FIELD_WIDTH * fontScale }}>
      <TextField
        label={label}
        unit={unit}
        inputMode="decimal"
        returnKeyType="done"
        value={input.text}
        error={input.error}
        onChangeText={input.setText}
      />
    </Column>
  );
}

export function TripPriceFields({ prices }: { prices: TripPrices }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ padding: spacing.md }}>
      <Row align="flex-start" canWrap>
        <PriceField label={t('catalogue.trip.petrolPrice')} unit="₺/L" input={prices.petrol} />
        <PriceField label={t('catalogue.trip.energyPrice')} unit="₺/kWh" input={prices.energy} />
      </Row>
      <AppText variant="caption" color="muted">
        {t('catalogue.trip.pricesNote')}
      </AppText>
    </Card>
  );
}
