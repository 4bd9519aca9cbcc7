import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Colours the icon; `error` also colours the title. */
  tone?: Tone;
  /** Shown before the chevron, such as a badge. */
  trailing?: ReactNode;
  /** Makes the row a button named `title`, with `subtitle` as its hint. */
  onPress?(): void;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  tone = 'neutral',
  trailing,
  onPress,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} shape="square" />
      <Column isFlexible gap="xxs">
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'heading'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable label={title} accessibilityHint={subtitle} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size="sm" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
