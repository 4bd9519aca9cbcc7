import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card that is one control. It must not contain other controls. */
export function PressableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

/** Holds secondary figures inside a card. */
export function InsetPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.inset, style]} />;
}

/** The dark card of a screen's key figure. Its text uses the `onHighlight…` colours. */
export function HighlightCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.highlight, style]} />;
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md,
    boxShadow: shadows.card,
  },
  inset: {
    backgroundColor: colors.inset,
    borderRadius: radii.control,
    padding: spacing.md,
    gap: spacing.sm,
  },
  highlight: { backgroundColor: colors.highlight },
}));
