import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { expireStatus, type ReportedStatus } from '../../domain/stations';
import { readData } from '../../services/api/client';
import type { StationDetail } from '../../services/api/types';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { useApi } from '../data/useApi';
import { useErrorMessage } from '../data/useErrorMessage';
import { useLiveEvents } from '../data/useLiveEvents';
import { getStationQueryKey, useStation } from '../data/useStation';
import { BEST_STATIONS_QUERY_KEY } from '../stations/useBestStations';
import { useNowMs } from '../useNowMs';
import { useToast } from '../useToast';

interface StationDetailScreenState {
  query: UseQueryResult<StationDetail>;
  /** Includes the status of a pending report, as an optimistic update. */
  station: StationDetail | undefined;
  nowMs: number;
  reportStatus(status: ReportedStatus): void;
  logCharge(): void;
}

export function useStationDetailScreen(stationId: string): StationDetailScreenState {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const nowMs = useNowMs();
  const query = useStation(stationId);

  useLiveEvents((event) => {
    if (
      event.type === 'resync' ||
      (event.type === 'stationStatus' && event.stationId === stationId)
    ) {
      void query.refetch();
    }
  });

  const reportMutation = useMutation({
    // Reports on one station are sent in the order they were tapped.
    scope: { id: stationId },
    mutationFn: (status: ReportedStatus) =>
      readData(
        api.POST('/stations/{id}/reports', {
          params: { path: { id: stationId } },
          body: { status },
        }),
      ),
    onSuccess(station) {
      queryClient.setQueryData(getStationQueryKey(stationId), station);
      void queryClient.invalidateQueries({ queryKey: BEST_STATIONS_QUERY_KEY });
      showToast(t('stations.detail.reportSent'));
    },
    onError: (error) =>
      showToast(t('stations.detail.reportFailed', { reason: getErrorMessage(error) }), 'error'),
  });

  const pendingStatus = reportMutation.isPending && {
    status: reportMutation.variables,
    statusReportedAt: new Date(reportMutation.submittedAt).toISOString(),
  };

  return {
    query,
    station: query.data && expireStatus({ ...query.data, ...pendingStatus }, nowMs),
    nowMs,
    reportStatus: (status) => requireSignIn(() => reportMutation.mutate(status)),
    logCharge: () => requireSignIn(() => navigation.navigate('SessionForm', { stationId })),
  };
}
