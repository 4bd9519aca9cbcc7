import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Colours the icon; `error` also colours the title. */
  tone?: Tone;
  /** Such as a badge. Shown before the chevron, or below the text at large text sizes. */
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
  const isLargeText = useIsLargeText();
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
        {isLargeText && trailing ? <Row>{trailing}</Row> : null}
      </Column>
      {!isLargeText && trailing}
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
