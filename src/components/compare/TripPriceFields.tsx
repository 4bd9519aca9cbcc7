import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceInput, TripPrices } from '../../hooks/catalogue/useTripPrices';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FieldRow } from '../FieldRow';
import { TextField } from '../TextField';

interface PriceFieldProps {
  label: string;
  unit: string;
  input: PriceInput;
}

function PriceField({ label, unit, input }: PriceFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      unit={unit}
      inputMode="decimal"
      returnKeyType="done"
      value={input.text}
      error={input.error}
      onChangeText={input.setText}
    />
  );
}

export function TripPriceFields({ prices }: { prices: TripPrices }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ padding: spacing.md }}>
      <FieldRow>
        <PriceField label={t('catalogue.trip.petrolPrice')} unit="₺/L" input={prices.petrol} />
        <PriceField label={t('catalogue.trip.energyPrice')} unit="₺/kWh" input={prices.energy} />
      </FieldRow>
      <AppText variant="caption" color="muted">
        {t('catalogue.trip.pricesNote')}
      </AppText>
    </Card>
  );
}
