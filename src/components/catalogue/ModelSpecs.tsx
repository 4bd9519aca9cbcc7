import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Figure } from '../../domain/comparison';
import { useFigureFormatters } from '../../hooks/catalogue/useFigureFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { VehicleModel } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { MetricPanel, type Metric } from '../MetricPanel';

export function ModelSpecs({ model }: { model: VehicleModel }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatters = useFigureFormatters();
  const isLargeText = useIsLargeText();

  function createMetric(figure: Figure, icon: IconName, note?: string): Metric {
    const value = model[figure];
    const label = t(`catalogue.figures.${figure}`);
    return value === null
      ? { icon, label, value: t('common.notAvailable'), isMissing: true }
      : { icon, label, value: formatters[figure](value), note };
  }

  const rangeStandard = t('catalogue.rangeStandard');
  const chargeWindow = t('catalogue.chargeWindow', { fromPct: model.dcChargeFromPct });
  const metricRows = [
    [
      createMetric('wltpCombinedKm', 'navigate', rangeStandard),
      createMetric('wltpCityKm', 'business', rangeStandard),
      createMetric('batteryKwh', 'battery-full'),
    ],
    [
      createMetric('accel0to100S', 'speedometer'),
      createMetric('dcChargeMin', 'timer', chargeWindow),
      createMetric('dcMaxKw', 'flash'),
    ],
  ];
  return (
    <Card style={isLargeText ? styles.listCard : styles.columnsCard}>
      {metricRows.map((rowMetrics, rowIndex) => (
        <MetricPanel key={rowIndex} style={styles.panel} metrics={rowMetrics} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  columnsCard: { gap: spacing.lg, paddingHorizontal: spacing.xs },
  listCard: { gap: spacing.sm },
  panel: { padding: 0, backgroundColor: colors.transparent },
}));
