import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTariffForm } from '../../hooks/editor/useTariffForm';
import type { Schemas } from '../../services/api/types';
import { FormNumberField } from '../form/FormNumberField';
import { FormTextField } from '../form/FormTextField';
import { FormScreen } from '../FormScreen';
import { SectionHeader } from '../SectionHeader';

const PRICE_UNIT = '₺/kWh';

interface TariffFormProps {
  tariff: Schemas['Tariff'] | undefined;
  /** Fills the operator of a new tariff. */
  operator: string | undefined;
}

export function TariffForm({ tariff, operator }: TariffFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, screenProps } = useTariffForm(tariff, operator);
  return (
    <FormScreen {...screenProps}>
      <FormTextField
        form={form}
        name="operator"
        nextField="acTryPerKwh"
        label={t('editor.tariffs.operator')}
        autoCorrect={false}
      />
      <SectionHeader title={t('editor.tariffs.prices')} subtitle={t('editor.tariffs.pricesHint')} />
      <FormNumberField
        form={form}
        name="acTryPerKwh"
        nextField="dcTryPerKwh"
        label={t('editor.tariffs.acPrice')}
        unit={PRICE_UNIT}
      />
      <FormNumberField
        form={form}
        name="dcTryPerKwh"
        nextField="highPowerThresholdKw"
        label={t('editor.tariffs.dcPrice')}
        unit={PRICE_UNIT}
      />
      <SectionHeader
        title={t('editor.tariffs.highPower')}
        subtitle={t('editor.tariffs.highPowerHint')}
      />
      <FormNumberField
        isWholeNumber
        isOptional
        form={form}
        name="highPowerThresholdKw"
        nextField="highPowerDcTryPerKwh"
        label={t('editor.tariffs.threshold')}
        unit="kW"
      />
      <FormNumberField
        isOptional
        form={form}
        name="highPowerDcTryPerKwh"
        label={t('editor.tariffs.highPowerPrice')}
        unit={PRICE_UNIT}
      />
    </FormScreen>
  );
}
