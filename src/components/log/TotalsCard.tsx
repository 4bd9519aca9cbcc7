import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeTotals } from '../../domain/chargeTotals';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';

interface FigureProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

function Figure({ icon, tone, label, value }: FigureProps): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible style={styles.figure}>
      <IconTile icon={icon} tone={tone} size="sm" />
      <Column>
        <AppText variant="bodyStrong">{value}</AppText>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </Column>
    </Row>
  );
}

export function TotalsCard({ totals }: { totals: ChargeTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatEnergy, formatMoney, formatPricePerKwh } = useFormat();
  const styles = useStyles();
  const { amountTry, energyKwh, averageTryPerKwh } = totals;
  return (
    <Card testID="log-totals">
      <Row>
        <Column accessible isFlexible>
          <AppText variant="caption" color="muted">
            {t('log.totals.spend')}
          </AppText>
          <AppText variant="largeFigure">{formatMoney(amountTry)}</AppText>
        </Column>
        <IconTile icon="wallet-outline" size="lg" />
      </Row>
      <Row canWrap style={styles.figures}>
        <Figure
          icon="flash"
          tone="info"
          label={t('log.totals.energy')}
          value={formatEnergy(energyKwh)}
        />
        <Figure
          icon="pricetag"
          tone="warning"
          label={t('log.totals.average')}
          value={
            averageTryPerKwh === null
              ? t('common.notAvailable')
              : formatPricePerKwh(averageTryPerKwh)
          }
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  figures: { paddingTop: spacing.md, borderTopWidth: sizes.border, borderTopColor: colors.divider },
  figure: { flexGrow: 1 },
}));
