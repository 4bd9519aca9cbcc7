import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/useTheme';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Column } from './Stack';

/** Aligns a divider with the text of a row. */
const DIVIDER_INDENT = 68;

interface SettingsGroupProps {
  title?: string;
  /** `SettingsRow` elements. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? <SectionHeader title={title} /> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  card: { padding: 0, gap: 0 },
  divider: { height: sizes.border, marginLeft: DIVIDER_INDENT, backgroundColor: colors.divider },
}));
