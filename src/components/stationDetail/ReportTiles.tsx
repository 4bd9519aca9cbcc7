import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportedStatus } from '../../domain/stations';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import { STATUS_TONES } from '../stations/StatusBadge';
import { Touchable } from '../Touchable';

export const STATUS_ICONS: Record<ReportedStatus, IconName> = {
  free: 'checkmark-circle',
  busy: 'time',
  faulty: 'warning',
};

export function ReportTiles({
  onReport,
}: {
  onReport(status: ReportedStatus): void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('stations.detail.reportTitle')}
        subtitle={t('stations.detail.reportSubtitle')}
      />
      <Row align="stretch">
        {(['free', 'busy', 'faulty'] as const).map((status) => {
          const tone = STATUS_TONES[status];
          const statusText = t(`stations.status.${status}`);
          return (
            <Touchable
              key={status}
              hasSelectionHaptic
              label={t('stations.detail.reportLabel', { status: statusText })}
              onPress={() => onReport(status)}
              style={[styles.tile, { backgroundColor: colors.tones[tone].background }]}
            >
              <Icon name={STATUS_ICONS[status]} size="lg" tone={tone} />
              <AppText variant="bodyStrong" tone={tone} align="center">
                {statusText}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
}));
