import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Badge } from './Badge';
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
  /** Shown beside `subtitle`, or below it if both do not fit on one line. */
  badge?: { label: string; tone: Tone };
  /** For a `subtitle` of many lines: keeps the icon beside `title`. */
  isParagraph?: boolean;
  /** Makes the row a button named `title`, with `badge` and `subtitle` as its hint. */
  onPress?(): void;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  tone = 'neutral',
  badge,
  isParagraph = false,
  onPress,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} shape="square" />
      <Column isFlexible gap="xxs" style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'heading'}>
          {title}
        </AppText>
        {subtitle || badge ? (
          <Row canWrap>
            <AppText variant="caption" color="muted" style={styles.subtitle}>
              {subtitle}
            </AppText>
            {badge && <Badge {...badge} />}
          </Row>
        ) : null}
      </Column>
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, isParagraph && styles.paragraphRow]}>{content}</View>;
  }
  return (
    <Touchable
      label={title}
      accessibilityHint={[badge?.label, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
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
  paragraphRow: { alignItems: 'flex-start' },
  text: { alignSelf: 'center' },
  subtitle: { flexShrink: 1 },
});
