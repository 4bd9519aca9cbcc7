import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomPanel } from '../components/route/BottomPanel';
import { PlanDetails, PlanDetailsSkeleton } from '../components/route/PlanDetails';
import { PlanSheet } from '../components/route/PlanSheet';
import { RouteFailure } from '../components/route/RouteFailure';
import { RouteForm } from '../components/route/RouteForm';
import { RouteMap } from '../components/route/RouteMap';
import { RouteOverlays } from '../components/route/RouteOverlays';
import { RouteTopBar } from '../components/route/RouteTopBar';
import { StopSheet } from '../components/route/StopSheet';
import { useRouteLayout } from '../hooks/route/useRouteLayout';
import { useRouteNavigation } from '../hooks/route/useRouteNavigation';
import { useRouteScreen } from '../hooks/route/useRouteScreen';
import { useSelectedStationId } from '../hooks/route/useSelectedStationId';
import type { TabScreenProps } from '../navigation/types';

export function RouteScreen(screenProps: TabScreenProps<'Route'>): ReactElement {
  const trip = useRouteScreen();
  const { view } = trip;
  const layout = useRouteLayout(view.status === 'loading' || view.status === 'ready');
  const plan = view.status === 'ready' ? view.plans[view.mode] : undefined;
  const [selectedStationId, setSelectedStationId] = useSelectedStationId(plan);
  useRouteNavigation(trip, screenProps);

  function openStationDetail(stationId: string): void {
    screenProps.navigation.navigate('StationDetail', { stationId });
  }

  function renderBottomContent(): ReactElement {
    switch (view.status) {
      case 'editing':
        return <RouteForm trip={trip} layout={layout} />;
      case 'loading':
        return (
          <PlanSheet layout={layout} submissionId={trip.submissionId}>
            <PlanDetailsSkeleton />
          </PlanSheet>
        );
      case 'ready':
        return (
          <PlanSheet layout={layout} submissionId={trip.submissionId}>
            <PlanDetails
              trip={trip}
              view={view}
              onSelectStation={setSelectedStationId}
              onOpenStationDetail={openStationDetail}
            />
          </PlanSheet>
        );
      default:
        return (
          <BottomPanel layout={layout}>
            <RouteFailure trip={trip} view={view} />
          </BottomPanel>
        );
    }
  }

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => layout.setScreenHeight(nativeEvent.layout.height)}
    >
      <RouteMap
        trip={trip.shownTrip}
        plan={plan}
        selectedStationId={selectedStationId}
        insets={layout.mapInsets}
        isCovered={layout.isMapCovered}
        onSelectStation={setSelectedStationId}
      />
      <RouteTopBar trip={trip} onHeightChange={layout.setTopBarHeight} />
      {trip.isRestored && renderBottomContent()}
      <RouteOverlays trip={trip} />
      <StopSheet
        trip={trip}
        plan={plan}
        stationId={selectedStationId}
        onSelectStation={setSelectedStationId}
        onOpenStationDetail={openStationDetail}
      />
    </View>
  );
}
