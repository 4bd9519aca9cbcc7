import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScales } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'body';
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hasSelectionHaptic
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size="sm" color={color} />}
              <AppText
                variant="bodyStrong"
                color={color}
                align="center"
                maxFontSizeMultiplier={maxFontScales.chrome}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.thumb, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
