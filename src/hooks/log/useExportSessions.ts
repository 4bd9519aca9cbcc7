import { useTranslation } from 'react-i18next';

import { createSessionCsv } from '../../domain/sessionCsv';
import { usePlatform } from '../../platform/PlatformContext';
import { getToday } from '../../utils/dates';
import { useChargeSessions, useVehicles } from '../data/useRecords';
import { useToast } from '../useToast';

/** Returns a function that offers the whole log as a CSV file in the share sheet. */
export function useExportSessions(): () => void {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const sessions = useChargeSessions();
  const vehicles = useVehicles();
  const showToast = useToast();
  return () => {
    const csv = createSessionCsv(sessions, vehicles, (column) => t(`log.export.columns.${column}`));
    sharing
      .shareCsvFile(t('log.export.fileName', { date: getToday() }), csv)
      .catch(() => showToast(t('log.export.failed'), 'error'));
  };
}
