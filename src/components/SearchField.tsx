import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { maxFontScales } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Omit<InputBoxProps, 'trailing' | 'hasError'> {
  value: string;
  onChangeText(text: string): void;
}

/** `label` is also the default placeholder. */
export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { label, value, onChangeText } = inputProps;
  return (
    <InputBox
      role="searchbox"
      icon="search"
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={maxFontScales.chrome}
      {...inputProps}
      style={[styles.pill, style]}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            variant="plain"
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  pill: { borderRadius: radii.pill, borderColor: colors.divider, paddingLeft: spacing.lg },
}));
