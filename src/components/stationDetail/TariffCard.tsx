import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { StationDetail } from '../../services/api/types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';

export function TariffCard({ tariff }: Pick<StationDetail, 'tariff'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPower, formatPricePerKwh } = useFormat();
  const PriceLayout = useIsLargeText() ? Column : Row;
  if (!tariff) {
    return <Notice title={t('stations.priceUnknown')} message={t('stations.detail.noTariff')} />;
  }
  const power =
    tariff.highPowerThresholdKw === null ? null : formatPower(tariff.highPowerThresholdKw);
  const dcRows =
    power === null
      ? [{ label: 'DC', priceTry: tariff.dcTryPerKwh }]
      : [
          { label: t('stations.detail.belowThreshold', { power }), priceTry: tariff.dcTryPerKwh },
          {
            label: t('stations.detail.fromThreshold', { power }),
            priceTry: tariff.highPowerDcTryPerKwh,
          },
        ];
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('stations.detail.tariff', { operator: tariff.operator })}
        subtitle={t('stations.detail.tariffDate', { date: formatDate(tariff.updatedAt) })}
      />
      <Card>
        {[{ label: 'AC', priceTry: tariff.acTryPerKwh }, ...dcRows].map(({ label, priceTry }) => (
          <PriceLayout key={label} accessible gap="xxs" justify="space-between">
            <AppText>{label}</AppText>
            {priceTry === null ? (
              <AppText color="muted">{t('stations.detail.unknownPrice')}</AppText>
            ) : (
              <AppText variant="bodyStrong">{formatPricePerKwh(priceTry)}</AppText>
            )}
          </PriceLayout>
        ))}
      </Card>
    </Column>
  );
}
