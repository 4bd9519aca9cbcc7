import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getConnectorKey, groupConnectors } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { StationDetail } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import { KIND_TONES } from '../stations/PricePanel';

export function ConnectorTiles({ connectors }: Pick<StationDetail, 'connectors'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPower } = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      <SectionHeader title={t('stations.detail.connectors')} />
      <Row canWrap align="stretch">
        {groupConnectors(connectors).map((group) => {
          const kind = group.isDc ? 'DC' : 'AC';
          return (
            <Card
              key={getConnectorKey(group)}
              accessible
              style={[styles.tile, isLargeText && styles.fullWidthTile]}
            >
              <Row canWrap justify="space-between">
                <AppText variant="headline">{formatPower(group.powerKw)}</AppText>
                <Badge tone={KIND_TONES[kind]} label={kind} />
              </Row>
              <AppText color="muted">
                {t(`stations.detail.connectorTypes.${group.type}`)}
                {' · '}
                {t('stations.detail.socketCount', { count: group.socketCount })}
              </AppText>
            </Card>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tile: { flexBasis: '45%', flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  fullWidthTile: { flexBasis: '100%' },
}));
