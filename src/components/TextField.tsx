import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends FieldFrameProps, Omit<InputBoxProps, 'hasError'> {
  /** Shown at the end of the box, such as `kWh`. */
  unit?: string;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  action,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const unitText = unit ? (
    <AppText color="muted" style={styles.unit}>
      {unit}
    </AppText>
  ) : null;
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional} action={action}>
      <InputBox
        {...inputProps}
        label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        trailing={trailing ?? unitText}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ unit: { marginRight: spacing.sm } });
