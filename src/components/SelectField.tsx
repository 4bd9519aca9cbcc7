import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './InputBox';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
}

/** Looks like a text field and opens a picker. Its accessible name is `label: valueText`. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const { label, error } = frameProps;
  const text = valueText ?? placeholder ?? t('common.select');
  const canClear = onClear !== undefined && valueText !== null;
  return (
    <FieldFrame {...frameProps}>
      <View style={[inputStyles.box, Boolean(error) && inputStyles.invalid]}>
        <Touchable
          label={`${label}: ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.target}
        >
          {icon && <Icon name={icon} color="muted" />}
          <AppText variant="input" color={valueText ? 'heading' : 'muted'} style={styles.text}>
            {text}
          </AppText>
          {!canClear && <Icon name="chevron-down" size="sm" color="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', { label })}
            variant="plain"
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
