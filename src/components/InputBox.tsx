import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { maxFontScales } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

const MULTILINE_MIN_HEIGHT = 96;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The outlined input that `TextField` and `SearchField` share. */
export function InputBox({
  label,
  icon,
  trailing,
  hasError,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useInputStyles();
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const multilineStyle = [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * useFontScale() }];
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, style, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color={isFocused && !hasError ? 'accent' : 'muted'} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentGraphic}
        maxFontSizeMultiplier={maxFontScales.content}
        keyboardAppearance={colorScheme}
        // iOS number pads have no return key, and React Native labels its substitute in English.
        inputAccessoryViewButtonLabel={t(
          inputProps.returnKeyType === 'next' ? 'common.next' : 'common.done',
        )}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          !trailing && styles.withoutTrailing,
          inputProps.multiline && multilineStyle,
        ]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createThemedStyles(
  ({ colors, spacing, radii, sizes, typography }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderRadius: radii.control,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    input: {
      ...typography.input,
      flex: 1,
      minWidth: 0,
      paddingVertical: spacing.md,
      paddingHorizontal: 0,
      color: colors.heading,
      // The box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    withoutTrailing: { marginRight: spacing.sm },
    multiline: { textAlignVertical: 'top' },
  }),
);
