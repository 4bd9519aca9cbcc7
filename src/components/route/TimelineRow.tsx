import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';

const NODE_SIZE = 28;
const RAIL_WIDTH = 3;

interface TimelineRowProps {
  /** A stop's number or an endpoint's icon. A leg has none. */
  node?: number | IconName;
  /** The line that continues below the node. */
  rail: 'reachable' | 'unreachable' | 'none';
  children: ReactNode;
}

export function TimelineRow({ node, rail, children }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <View aria-hidden style={styles.gutter}>
        {typeof node === 'number' && (
          <View style={[styles.node, styles.stopNode]}>
            <AppText variant="bodyStrong" color="onAccent" allowFontScaling={false}>
              {node}
            </AppText>
          </View>
        )}
        {typeof node === 'string' && (
          <View style={styles.node}>
            <Icon name={node} size="xs" color="accent" />
          </View>
        )}
        {rail !== 'none' && <View style={[styles.rail, styles[rail]]} />}
      </View>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  gutter: { width: NODE_SIZE, alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  stopNode: { backgroundColor: colors.accent },
  rail: { flex: 1, width: RAIL_WIDTH },
  reachable: { backgroundColor: colors.accentGraphic },
  unreachable: { backgroundColor: colors.destructive },
}));
