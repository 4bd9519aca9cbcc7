import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { maxFontScales } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { addMonthsToMonth } from '../../utils/dates';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';

interface MonthSelectorProps {
  month: string;
  isLastMonth: boolean;
  onChange(month: string): void;
}

export function MonthSelector({ month, isLastMonth, onChange }: MonthSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const styles = useStyles();
  return (
    <Row style={styles.pill}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('log.previousMonth')}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <AppText
        variant="headline"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={maxFontScales.chrome}
        style={styles.month}
      >
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('log.nextMonth')}
        isDisabled={isLastMonth}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  pill: {
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  month: { flex: 1 },
}));
