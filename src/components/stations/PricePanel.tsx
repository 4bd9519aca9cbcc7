import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStationPower, getStationPrice, type Station } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ChargeKind } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { InsetPanel } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';

export const KIND_TONES = { DC: 'info', AC: 'success' } as const;

interface PriceColumnProps {
  station: Station;
  kind: ChargeKind;
  isScored: boolean;
}

function PriceColumn({ station, kind, isScored }: PriceColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatPower, formatPricePerKwh } = useFormat();
  const powerKw = getStationPower(station, kind);
  const priceTry = getStationPrice(station, kind);
  const isStacked = useIsLargeText();
  const tone = powerKw === null ? undefined : KIND_TONES[kind];
  return (
    <Column isFlexible={!isStacked} accessible gap="xxs" justify="space-between">
      <Row gap="xs">
        <Icon
          name={kind === 'DC' ? 'flash' : 'flash-outline'}
          size="xs"
          color="muted"
          tone={tone}
        />
        <AppText variant="captionStrong" color="muted" tone={tone}>
          {powerKw === null ? kind : `${kind} · ${formatPower(powerKw)}`}
        </AppText>
      </Row>
      {priceTry === null ? (
        <AppText color="muted">
          {t(powerKw === null ? 'stations.noConnector' : 'stations.priceUnknown')}
        </AppText>
      ) : (
        <AppText variant={isScored ? 'headline' : 'body'}>{formatPricePerKwh(priceTry)}</AppText>
      )}
    </Column>
  );
}

interface PricePanelProps {
  station: Station;
  /** The kind that the ranking uses. It comes first and is emphasised. */
  scoredKind: ChargeKind;
}

export function PricePanel({ station, scoredKind }: PricePanelProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <InsetPanel style={[styles.panel, !isStacked && styles.columns]}>
      <PriceColumn station={station} kind={scoredKind} isScored />
      <PriceColumn station={station} kind={scoredKind === 'DC' ? 'AC' : 'DC'} isScored={false} />
    </InsetPanel>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: { gap: spacing.md, paddingVertical: spacing.sm },
  columns: { flexDirection: 'row' },
}));
