import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Figure } from '../../domain/comparison';
import { useFigureFormatters } from '../../hooks/catalogue/useFigureFormatters';
import type { VehicleModel } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { MetricPanel, type Metric } from '../MetricPanel';

export function ModelSpecs({ model }: { model: VehicleModel }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatters = useFigureFormatters();

  function createMetric(figure: Figure, icon: IconName): Metric {
    const value = model[figure];
    return {
      icon,
      label: t(`catalogue.figures.${figure}`),
      value: value === null ? t('common.notAvailable') : formatters[figure](value),
      isMissing: value === null,
    };
  }

  const chargeWindow =
    model.dcChargeMin === null
      ? undefined
      : t('catalogue.chargeWindow', { fromPct: model.dcChargeFromPct });
  return (
    <Card style={styles.card}>
      <MetricPanel
        style={styles.panel}
        metrics={[
          createMetric('wltpCombinedKm', 'navigate'),
          createMetric('wltpCityKm', 'business'),
          createMetric('batteryKwh', 'battery-full'),
        ]}
      />
      <MetricPanel
        style={styles.panel}
        metrics={[
          createMetric('accel0to100S', 'speedometer'),
          { ...createMetric('dcChargeMin', 'timer'), note: chargeWindow },
          createMetric('dcMaxKw', 'flash'),
        ]}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: spacing.lg, paddingHorizontal: spacing.sm },
  panel: { padding: 0, backgroundColor: colors.transparent },
}));
