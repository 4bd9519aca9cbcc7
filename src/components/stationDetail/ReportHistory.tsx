import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { StationDetail } from '../../services/api/types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import { STATUS_TONES } from '../stations/StatusBadge';
import { STATUS_ICONS } from './ReportTiles';

interface ReportHistoryProps {
  reports: StationDetail['reports'];
  nowMs: number;
}

export function ReportHistory({ reports, nowMs }: ReportHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  return (
    <Column gap="sm">
      <SectionHeader title={t('stations.detail.reports')} />
      <Card>
        {reports.length === 0 && <AppText color="muted">{t('stations.detail.noReports')}</AppText>}
        {reports.map(({ id, status, createdAt }) => (
          <Row key={id} accessible gap="md">
            <IconTile icon={STATUS_ICONS[status]} size="sm" tone={STATUS_TONES[status]} />
            <Column isFlexible>
              <AppText variant="bodyStrong">{t(`stations.status.${status}`)}</AppText>
            </Column>
            <AppText color="muted">{formatAge(createdAt, nowMs)}</AppText>
          </Row>
        ))}
      </Card>
    </Column>
  );
}
