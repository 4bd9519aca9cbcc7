import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EditorRow } from '../../hooks/editor/useEditorSections';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { PressableCard } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';

interface EditorRowCardProps {
  row: EditorRow;
  icon: IconName;
}

export function EditorRowCard({ row, icon }: EditorRowCardProps): ReactElement {
  const { title, subtitle, badge, openForm } = row;
  return (
    <PressableCard
      testID="editor-row"
      label={title}
      accessibilityHint={[badge?.label, subtitle].filter(Boolean).join(', ')}
      onPress={openForm}
      style={styles.card}
    >
      <IconTile icon={icon} tone={badge?.tone} shape="square" />
      <Column isFlexible gap="xxs">
        <Row gap="xs" justify="space-between" canWrap>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </Row>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Icon name="chevron-forward" size="sm" color="muted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  title: { flexShrink: 1 },
});
