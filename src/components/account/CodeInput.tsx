import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../hooks/account/credentialSchemas';
import { maxFontScales } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { FieldFrame } from '../FieldFrame';
import { Row } from '../Stack';

const BOX_HEIGHT = 56;
// iOS sends no touches to a view whose opacity is below 0.01, and pasting needs them.
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  label: string;
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

/** A box per digit, under one invisible input that takes typing, pasting and autofill. */
export function CodeInput({ label, value, error, onChangeText }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame label={label} error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filled,
                index === value.length && styles.current,
                Boolean(error) && styles.invalid,
              ]}
            >
              <AppText variant="figure" maxFontSizeMultiplier={maxFontScales.chrome}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          accessibilityHint={error}
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={onChangeText}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  box: {
    flex: 1,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.accent },
  current: {
    borderWidth: sizes.selectedBorder,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  invalid: { borderColor: colors.error },
  input: { opacity: INPUT_OPACITY, color: colors.transparent },
}));
