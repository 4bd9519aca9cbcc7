import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import type { MonthlySpend } from '../../domain/chargeTotals';
import { useFormat } from '../../hooks/useFormat';
import { maxFontScales, motion, radii, spacing } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Touchable } from '../Touchable';

const BAR_WIDTH = 28;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = spacing.xs;
const UNSELECTED_OPACITY = 0.4;

interface BarProps extends MonthlySpend {
  maxAmountTry: number;
  isSelected: boolean;
  onPress(): void;
}

function Bar({ month, amountTry, maxAmountTry, isSelected, onPress }: BarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatNumber, formatShortMonth } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const heightRatio = maxAmountTry > 0 ? amountTry / maxAmountTry : 0;
  const height = Math.max(heightRatio * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  const growth = useSharedValue(0);
  useEffect(() => {
    growth.set(withTiming(1, { duration: motion.growDurationMs }));
  }, [growth]);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));
  const labelProps = {
    variant: isSelected ? 'captionStrong' : 'caption',
    color: isSelected ? 'accent' : 'muted',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: maxFontScales.tabLabel,
  } as const;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('log.chart.bar', { month: formatMonth(month), amount: formatMoney(amountTry) })}
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <AppText {...labelProps}>{formatNumber(amountTry)}</AppText>
      <Animated.View style={[styles.bar, growthStyle]}>
        <Svg width={BAR_WIDTH} height={height}>
          <Rect
            width={BAR_WIDTH}
            height={height}
            rx={Math.min(radii.sm, height / 2)}
            fill={amountTry > 0 ? colors.accentGraphic : colors.outline}
            fillOpacity={isSelected && amountTry > 0 ? 1 : UNSELECTED_OPACITY}
          />
        </Svg>
      </Animated.View>
      <AppText {...labelProps}>{formatShortMonth(month)}</AppText>
    </Touchable>
  );
}

interface SpendChartProps {
  monthlySpend: MonthlySpend[];
  selectedMonth: string;
  onSelectMonth(month: string): void;
}

/** A screen reader reads each bar as its month and amount. */
export function SpendChart({
  monthlySpend,
  selectedMonth,
  onSelectMonth,
}: SpendChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const styles = useStyles();
  const maxAmountTry = Math.max(...monthlySpend.map(({ amountTry }) => amountTry));
  const monthNames = monthlySpend.map(({ month }) => formatMonth(month));
  return (
    <Card>
      <SectionHeader
        title={t('log.chart.title')}
        subtitle={t('log.chart.subtitle', { from: monthNames[0], to: monthNames.at(-1) })}
      />
      <View role="radiogroup" aria-label={t('log.chart.title')} style={styles.bars}>
        {monthlySpend.map((spend) => (
          <Bar
            key={spend.month}
            {...spend}
            maxAmountTry={maxAmountTry}
            isSelected={spend.month === selectedMonth}
            onPress={() => onSelectMonth(spend.month)}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Extends into the card's padding, so that six touch targets fit on a narrow phone.
  bars: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selectedColumn: { backgroundColor: colors.accentTint },
  bar: { transformOrigin: 'bottom' },
}));
