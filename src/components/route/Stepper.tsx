import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

/** Multiplied by the font scale, so that two steppers stack where they do not fit. */
const MIN_STEPPER_WIDTH = 166;

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  step: number;
  limits: { minimum: number; maximum: number };
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueText,
  step,
  limits,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fontScale = useFontScale();
  return (
    <Row style={[styles.stepper, { flexBasis: MIN_STEPPER_WIDTH * fontScale }]}>
      <IconButton
        icon="remove"
        variant="plain"
        color="accent"
        label={t('route.conditions.decrease', { label })}
        isDisabled={value - step < limits.minimum}
        onPress={() => onChange(value - step)}
      />
      <Column isFlexible accessible aria-live="polite" style={styles.value}>
        <AppText variant="caption" color="muted" align="center">
          {label}
        </AppText>
        <AppText variant="bodyStrong" align="center">
          {valueText}
        </AppText>
      </Column>
      <IconButton
        icon="add"
        variant="plain"
        color="accent"
        label={t('route.conditions.increase', { label })}
        isDisabled={value + step > limits.maximum}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  stepper: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 0,
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.divider,
  },
  value: { paddingVertical: spacing.xs },
}));
