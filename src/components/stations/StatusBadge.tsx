import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Station, StationStatus } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';

export const STATUS_TONES: Record<StationStatus, Tone> = {
  free: 'success',
  busy: 'warning',
  faulty: 'error',
  unknown: 'neutral',
};

interface StatusBadgeProps {
  station: Station;
  nowMs: number;
}

/** The station's status and its age, such as "Boş · 12 dk önce". */
export function useStatusText({ station, nowMs }: StatusBadgeProps): string {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const statusText = t(`stations.status.${station.status}`);
  return station.statusReportedAt
    ? `${statusText} · ${formatAge(station.statusReportedAt, nowMs)}`
    : statusText;
}

export function StatusBadge(props: StatusBadgeProps): ReactElement {
  return <Badge hasDot label={useStatusText(props)} tone={STATUS_TONES[props.station.status]} />;
}
