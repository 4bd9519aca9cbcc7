import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { FirstLineIcon } from './FirstLineIcon';
import { Column, Row } from './Stack';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isOptional?: boolean;
  /** A text button after the hint or error, or below it if both do not fit on one line. */
  action?: ReactNode;
}

function FieldMessage({ hint, error }: Pick<FieldFrameProps, 'hint' | 'error'>): ReactNode {
  if (error) {
    return (
      <Row gap="xs" align="flex-start" style={styles.shrinkable}>
        <FirstLineIcon name="alert-circle" size="sm" color="error" textVariant="caption" />
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="error"
          style={styles.shrinkable}
        >
          {error}
        </AppText>
      </Row>
    );
  }
  return hint ? (
    <AppText variant="caption" color="muted" style={styles.shrinkable}>
      {hint}
    </AppText>
  ) : null;
}

/** The label above a form control, and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  action,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="caption" color="muted">
            {t('common.optional')}
          </AppText>
        )}
      </Row>
      {children}
      {error || hint || action ? (
        <Row canWrap>
          <FieldMessage hint={hint} error={error} />
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  // The negative margins cancel the button's padding, so that its text aligns with the field.
  action: { marginLeft: 'auto', marginRight: -spacing.sm, marginVertical: -spacing.sm },
});
