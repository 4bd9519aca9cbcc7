import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { calculatePricePerKm } from '../../domain/catalogue';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { VehicleModel } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { formatModelName, formatTrimName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { CarDrawing } from '../CarDrawing';
import { InsetPanel, PressableCard } from '../Card';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

const DRAWING_WIDTH_RATIO = 0.36;
const MAX_DRAWING_WIDTH = 168;

interface ModelCardProps {
  model: VehicleModel;
  longestRangeKm: number;
  /** Undefined outside compare mode, where the card is a button and not a checkbox. */
  isSelected?: boolean;
  onPress(): void;
}

export function ModelCard({
  model,
  longestRangeKm,
  isSelected,
  onPress,
}: ModelCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance, formatEnergy, formatMoney, formatPower } = useFormat();
  const isLargeText = useIsLargeText();
  const isSelectable = isSelected !== undefined;
  const drawingWidth = Math.min(
    useWindowDimensions().width * DRAWING_WIDTH_RATIO,
    MAX_DRAWING_WIDTH,
  );
  const range = formatDistance(model.wltpCombinedKm);
  const price = formatMoney(model.priceTry);
  const battery = formatEnergy(model.batteryKwh);
  const batterySummary =
    model.dcMaxKw === null ? battery : `${battery} · DC ${formatPower(model.dcMaxKw)}`;

  return (
    <PressableCard
      role={isSelectable ? 'checkbox' : 'button'}
      label={t('catalogue.cardLabel', { name: formatModelName(model), range, price })}
      accessibilityHint={batterySummary}
      aria-checked={isSelected}
      hasSelectionHaptic={isSelectable}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row align="flex-end" style={styles.identity}>
        <Column isFlexible gap="xxs">
          <AppText variant="captionStrong" color="accent">
            {model.make}
          </AppText>
          <AppText variant="headline">{formatTrimName(model)}</AppText>
          <AppText variant="caption" color="muted">
            {batterySummary}
          </AppText>
        </Column>
        {!isLargeText && <CarDrawing model={model} width={drawingWidth} />}
      </Row>
      <InsetPanel style={styles.figures}>
        <Column gap="xs" style={styles.range}>
          <Row gap={isLargeText ? 'sm' : 'xs'} align="baseline" canWrap>
            <AppText variant="bodyStrong">{range}</AppText>
            <AppText variant="caption" color="muted">
              {t('catalogue.rangeStandard')}
            </AppText>
          </Row>
          <ProgressBar fraction={model.wltpCombinedKm / longestRangeKm} />
        </Column>
        <View style={[styles.price, isLargeText && styles.stackedPrice]}>
          <AppText variant="headline">{price}</AppText>
          <AppText variant="caption" color="muted">
            {t('catalogue.pricePerKm', {
              price: formatMoney(Math.round(calculatePricePerKm(model))),
            })}
          </AppText>
        </View>
      </InsetPanel>
      {isSelectable && (
        <View style={styles.checkbox}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size="lg"
            color={isSelected ? 'accent' : 'outline'}
          />
        </View>
      )}
    </PressableCard>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md - sizes.selectedBorder,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.transparent,
  },
  selectedCard: { borderColor: colors.accent },
  // Above the drawing's bonnet, so that entering compare mode changes no layout.
  checkbox: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  identity: { paddingLeft: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  // Percentage widths give the range bar the same scale on every card.
  range: { flexGrow: 1, flexBasis: '44%' },
  price: { flexGrow: 1, minWidth: '52%', alignItems: 'flex-end' },
  stackedPrice: { minWidth: '100%', alignItems: 'flex-start' },
}));
