import type { ReactElement, ReactNode } from 'react';

import { useFontScale } from '../../hooks/useFontScale';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

/** Multiplied by the font scale, so that tiles wrap before their text does. */
const MIN_TILE_WIDTH = 88;

interface ChoiceTileProps {
  title: string;
  icon: IconName;
  /** The text of `children`, for screen readers. */
  details: string[];
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

/** One of three radio tiles in a wrapping row. With large text, it takes the row's width. */
export function ChoiceTile({
  title,
  icon,
  details,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const isLargeText = useIsLargeText();
  const fontScale = useFontScale();
  const color = isSelected ? 'accent' : 'body';
  return (
    <Touchable
      role="radio"
      label={[title, ...details].join(', ')}
      aria-checked={isSelected}
      hasSelectionHaptic
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText ? styles.fullWidth : { minWidth: MIN_TILE_WIDTH * fontScale },
        isSelected && styles.selected,
      ]}
    >
      <Row gap={isLargeText ? 'sm' : 'xs'}>
        {!isCompact && <Icon name={icon} size={isLargeText ? 'md' : 'xs'} color={color} />}
        <AppText variant="captionStrong" color={color} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.transparent,
    backgroundColor: colors.inset,
  },
  fullWidth: {
    minWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  title: { flexShrink: 1 },
}));
