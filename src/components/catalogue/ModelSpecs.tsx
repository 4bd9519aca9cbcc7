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
  const columnCount = useIsLargeText() ? 2 : 3;

  function createMetric(figure: Figure, icon: IconName, note?: string): Metric {
    const value = model[figure];
    const label = t(`catalogue.figures.${figure}`);
    return value === null
      ? { icon, label, value: t('common.notAvailable'), isMissing: true }
      : { icon, label, value: formatters[figure](value), note };
  }

  const rangeStandard = t('catalogue.rangeStandard');
  const chargeWindow = t('catalogue.chargeWindow', { fromPct: model.dcChargeFromPct });
  const metrics = [
    createMetric('wltpCombinedKm', 'navigate', rangeStandard),
    createMetric('wltpCityKm', 'business', rangeStandard),
    createMetric('batteryKwh', 'battery-full'),
    createMetric('accel0to100S', 'speedometer'),
    createMetric('dcChargeMin', 'timer', chargeWindow),
    createMetric('dcMaxKw', 'flash'),
  ];
  const metricRows = Array.from({ length: metrics.length / columnCount }, (_, rowIndex) =>
    metrics.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <Card style={styles.card}>
      {metricRows.map((rowMetrics, rowIndex) => (
        <MetricPanel key={rowIndex} style={styles.panel} metrics={rowMetrics} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: spacing.lg, paddingHorizontal: spacing.xs },
  panel: { padding: 0, backgroundColor: colors.transparent },
}));
