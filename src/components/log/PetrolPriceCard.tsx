import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordMutations } from '../../hooks/data/useRecordMutations';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { schemaLimits } from '../../services/api/limits';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormNumberField } from '../form/FormNumberField';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';

/** Replaces the savings card until the driver has entered a petrol price. */
export function PetrolPriceCard(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useRecordMutations();
  const petrolPriceTryPerL = useFieldSchemas().decimal(schemaLimits.Settings.petrolPriceTryPerL);
  const form = useForm({
    defaultValues: { petrolPriceTryPerL: '' },
    resolver: zodResolver(z.object({ petrolPriceTryPerL })),
  });
  const submitPrice = form.handleSubmit((changes) =>
    updateSettings(changes).catch(() =>
      form.setError('petrolPriceTryPerL', { message: t('errors.saveFailed') }),
    ),
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="leaf-outline" />
        <Column isFlexible gap="xxs">
          <AppText role="heading" variant="bodyStrong">
            {t('log.savings.title')}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('log.savings.prompt')}
          </AppText>
        </Column>
      </Row>
      <FormNumberField
        form={form}
        name="petrolPriceTryPerL"
        label={t('log.savings.price')}
        unit={t('log.savings.priceUnit')}
        onSubmitEditing={() => void submitPrice()}
      />
      <Button
        size="small"
        variant="tinted"
        label={t('log.savings.calculate')}
        onPress={() => void submitPrice()}
      />
    </Card>
  );
}
