import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPARED_FIGURES, compareFigure, mapPair, type Pair } from '../../domain/comparison';
import { useFigureFormatters } from '../../hooks/catalogue/useFigureFormatters';
import type { VehicleModel } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { formatModelName } from '../../utils/vehicleModel';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { ComparisonRow } from './ComparisonRow';

export function FigureComparison({ models }: { models: Pair<VehicleModel> }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFigureFormatters();
  const chargeWindows = mapPair(models, (model) =>
    t('catalogue.chargeWindow', { fromPct: model.dcChargeFromPct }),
  );
  return (
    <Card style={{ gap: spacing.lg, padding: spacing.md }}>
      {COMPARED_FIGURES.map((figure) => (
        <ComparisonRow
          key={figure}
          label={t(`catalogue.figures.${figure}`)}
          modelNames={mapPair(models, formatModelName)}
          comparison={compareFigure(models, figure)}
          formatValue={formatters[figure]}
          notes={figure === 'dcChargeMin' ? chargeWindows : undefined}
        />
      ))}
      <Notice tone="neutral" message={t('catalogue.compare.batteryNote')} />
    </Card>
  );
}
