import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationSheet } from '../components/externalNavigation/NavigationSheet';
import { PlaceSearchModal } from '../components/places/PlaceSearchModal';
import { LocationPrompt } from '../components/stations/LocationPrompt';
import { StaleStatusNotice } from '../components/stations/StaleStatusNotice';
import { StationMap } from '../components/stations/StationMap';
import { StationResults } from '../components/stations/StationResults';
import { OriginButton, StationsControls } from '../components/stations/StationsControls';
import { TabScreen } from '../components/TabScreen';
import { useStationsScreen } from '../hooks/stations/useStationsScreen';

export function StationsScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useStationsScreen();
  const { origin, navigationTarget } = state;
  const isLocated = origin.status === 'located';
  const originName = (isLocated && origin.placeName) || t('stations.location.current');
  const rankedStations = state.query.data?.rankedStations ?? [];
  const isMapShown = isLocated && state.view === 'map' && rankedStations.length > 0;
  const openPlaceSearch = (): void => state.setIsPlaceSearchOpen(true);

  return (
    <>
      <TabScreen
        title={t('stations.title')}
        headerActions={isLocated && <OriginButton name={originName} onPress={openPlaceSearch} />}
        headerContent={isLocated && <StationsControls state={state} />}
        isScrollable={!isMapShown}
        onRefresh={isLocated ? state.refresh : undefined}
      >
        {!isLocated && (
          <LocationPrompt
            status={origin.status}
            onLocate={state.locate}
            onTypeLocation={openPlaceSearch}
          />
        )}
        {isLocated && !isMapShown && <StationResults state={state} />}
        {isMapShown && (
          <StationMap
            origin={origin.coordinate}
            originName={originName}
            notice={<StaleStatusNotice query={state.query} />}
            rankedStations={rankedStations}
            kind={state.kind}
            nowMs={state.nowMs}
            onNavigate={state.setNavigationTarget}
            onUnavailable={state.handleMapUnavailable}
          />
        )}
      </TabScreen>
      <PlaceSearchModal
        isOpen={state.isPlaceSearchOpen}
        title={t('stations.location.searchTitle')}
        bias={isLocated ? origin.coordinate : undefined}
        onSelect={state.selectPlace}
        onSelectCurrentLocation={state.locate}
        onClose={() => state.setIsPlaceSearchOpen(false)}
      />
      <NavigationSheet
        target={navigationTarget}
        subtitle={navigationTarget?.address}
        onClose={() => state.setNavigationTarget(null)}
      />
    </>
  );
}
