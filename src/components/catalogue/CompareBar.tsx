import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CompareSelection } from '../../hooks/catalogue/useCompareSelection';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import type { VehicleModel } from '../../services/api/types';
import { maxFontScales } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { formatModelName, formatShortModelName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CarDrawing } from '../CarDrawing';
import { HighlightCard } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

const DRAWING_WIDTH = 56;

interface ModelSlotProps {
  model: VehicleModel | undefined;
  onDeselect(modelId: string): void;
}

/** Deselects `model` when pressed, since a filter may hide its card. */
function ModelSlot({ model, onDeselect }: ModelSlotProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!model) {
    return (
      <View style={[styles.slot, styles.emptySlot]}>
        <Icon name="car-sport-outline" color="onHighlightMuted" />
      </View>
    );
  }
  return (
    <Touchable
      hasSelectionHaptic
      label={t('catalogue.compare.deselect', { name: formatModelName(model) })}
      onPress={() => onDeselect(model.id)}
      style={[styles.slot, styles.filledSlot]}
    >
      <CarDrawing model={model} width={DRAWING_WIDTH} />
      <AppText
        variant="tabLabel"
        color="onHighlight"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.tabLabel}
      >
        {formatShortModelName(model)}
      </AppText>
      <View style={styles.deselectIcon}>
        <Icon name="close" size="xs" color="onHighlightMuted" />
      </View>
    </Touchable>
  );
}

/** Sits between the list and the tab bar in compare mode. */
export function CompareBar({ selection }: { selection: CompareSelection }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marginBottom = useTabBarInset();
  const isLargeText = useIsLargeText();
  const { selectedModels, toggleModel } = selection;
  const [first, second] = selectedModels;
  return (
    <HighlightCard style={[styles.bar, { marginBottom }]}>
      <ModelSlot model={first} onDeselect={toggleModel} />
      <ModelSlot model={second} onDeselect={toggleModel} />
      <Column
        aria-live="polite"
        justify="center"
        style={isLargeText ? styles.wideAction : styles.action}
      >
        {first && second ? (
          <Button
            size="small"
            label={t('catalogue.compare.open')}
            onPress={() => navigation.navigate('Compare', { modelIds: [first.id, second.id] })}
          />
        ) : (
          <>
            <AppText
              variant="headline"
              color="onHighlightAccent"
              align="center"
              maxFontSizeMultiplier={maxFontScales.chrome}
            >
              {t('catalogue.compare.selectionCount', { selectedCount: selectedModels.length })}
            </AppText>
            <AppText
              variant="caption"
              color="onHighlight"
              align="center"
              maxFontSizeMultiplier={maxFontScales.chrome}
            >
              {t(first ? 'catalogue.compare.selectSecond' : 'catalogue.compare.selectFirst')}
            </AppText>
          </>
        )}
      </Column>
    </HighlightCard>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    // Overlaps the list, so that cards scroll behind the rounded corners.
    marginTop: -radii.card,
    marginHorizontal: spacing.md,
    padding: spacing.sm,
    boxShadow: shadows.raised,
  },
  slot: {
    flex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  emptySlot: { borderStyle: 'dashed', borderColor: colors.outline },
  filledSlot: { borderColor: colors.transparent, backgroundColor: colors.highlightInset },
  deselectIcon: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
  action: { flex: 3 },
  wideAction: { flex: 5 },
}));
