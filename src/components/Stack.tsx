import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent, and shrinks so that its text wraps. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, isFlexible && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' };
  return <Column {...stackProps} gap={gap} align={align} style={[layout, style]} />;
}
