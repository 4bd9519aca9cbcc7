import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isOptional?: boolean;
}

/** The label above a form control, and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText variant="bodyStrong" style={styles.text}>
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="caption" color="muted">
            {t('common.optional')}
          </AppText>
        )}
      </Row>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size="sm" color="error" />
          <AppText
            role="alert"
            aria-live="polite"
            variant="caption"
            color="error"
            style={styles.text}
          >
            {error}
          </AppText>
        </Row>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
