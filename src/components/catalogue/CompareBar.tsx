import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import { useTabBarInset } from '../../navigation/useTabBarInset';
import type { VehicleModel } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { formatModelName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HighlightCard } from '../Card';
import { Column } from '../Stack';

interface CompareBarProps {
  selectedModels: VehicleModel[];
  onLayout(event: LayoutChangeEvent): void;
}

/** Floats above the tab bar in compare mode. */
export function CompareBar({ selectedModels, onLayout }: CompareBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottom = useTabBarInset();
  const [first, second] = selectedModels;
  const prompt = t(first ? 'catalogue.compare.selectSecond' : 'catalogue.compare.selectFirst');
  const lines = second ? selectedModels.map(formatModelName) : [prompt];
  return (
    <HighlightCard onLayout={onLayout} style={[styles.bar, { bottom }]}>
      <Column isFlexible aria-live="polite">
        <AppText variant="headline" color="onHighlightAccent">
          {t('catalogue.compare.selectionCount', { selectedCount: selectedModels.length })}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} variant="caption" color="onHighlight" numberOfLines={1}>
            {line}
          </AppText>
        ))}
      </Column>
      {first && second && (
        <Button
          size="small"
          label={t('catalogue.compare.open')}
          onPress={() => navigation.navigate('Compare', { modelIds: [first.id, second.id] })}
        />
      )}
    </HighlightCard>
  );
}

const useStyles = createThemedStyles(({ spacing, shadows }) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    boxShadow: shadows.raised,
  },
}));
