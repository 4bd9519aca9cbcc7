import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Comparison, Pair } from '../../domain/comparison';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

const COLUMN_INDICES = [0, 1] as const;

interface ComparisonRowProps {
  label: string;
  modelNames: Pair<string>;
  comparison: Comparison;
  formatValue(value: number): string;
  /** Shown below each value that is present. */
  notes?: Pair<string>;
}

/** One figure of two models. The better value is tinted, checked and named for screen readers. */
export function ComparisonRow({
  label,
  modelNames,
  comparison: { values, outcome },
  formatValue,
  notes,
}: ComparisonRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const largestValue = Math.max(...values.map((value) => value ?? 0));

  function renderCell(index: 0 | 1): ReactElement {
    const value = values[index];
    const valueText = value === null ? t('common.notAvailable') : formatValue(value);
    const note = value === null ? undefined : notes?.[index];
    const isBetter = outcome.kind === 'ranked' && outcome.winnerIndex === index;
    const description = [
      modelNames[index],
      valueText,
      note,
      isBetter && t('catalogue.compare.better'),
    ];
    const valueColor = isBetter ? 'accent' : 'heading';
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={description.filter(Boolean).join(', ')}
        style={[styles.cell, !isStacked && styles.column, isBetter && styles.betterCell]}
      >
        {isStacked && <AppText variant="caption">{modelNames[index]}</AppText>}
        <AppText
          variant={value === null ? 'body' : 'headline'}
          color={value === null ? 'muted' : valueColor}
        >
          {valueText}
        </AppText>
        {value !== null && (
          <Row gap="xs">
            <Column isFlexible>
              <ProgressBar
                fraction={largestValue > 0 ? value / largestValue : 0}
                color={isBetter ? 'accentGraphic' : 'outline'}
              />
            </Column>
            <View style={styles.mark}>
              {isBetter && <Icon name="checkmark-circle" size="sm" color="accent" />}
            </View>
          </Row>
        )}
        {note ? (
          <AppText variant="caption" color="muted">
            {note}
          </AppText>
        ) : null}
      </View>
    );
  }

  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Row justify="space-between" canWrap>
        <AppText variant="bodyStrong">{label}</AppText>
        {outcome.kind === 'ranked' && (
          <Badge
            tone="info"
            label={t('catalogue.compare.difference', { value: formatValue(outcome.difference) })}
          />
        )}
        {outcome.kind === 'equal' && <Badge label={t('catalogue.compare.equal')} />}
        {outcome.kind === 'differentWindows' && (
          <Badge tone="warning" label={t('catalogue.compare.differentWindows')} />
        )}
      </Row>
      <Column gap="sm" style={!isStacked && styles.columns}>
        {COLUMN_INDICES.map(renderCell)}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, iconSizes }) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  betterCell: { backgroundColor: colors.accentTint },
  // Both cells reserve the mark's space, so that their bars have the same scale.
  mark: { width: iconSizes.sm, height: iconSizes.sm, justifyContent: 'center' },
}));
