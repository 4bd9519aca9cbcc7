import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionWatcher } from './components/account/SessionWatcher';
import { DesignProvider } from './components/DesignProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { PlatformContext } from './platform/PlatformContext';
import type { PlatformServices } from './platform/services';
import { ServicesProvider } from './services/ServicesProvider';

interface AppProps {
  platform: PlatformServices;
  apiUrl: string;
  initialNavigationState?: InitialState;
}

export function App({ platform, apiUrl, initialNavigationState }: AppProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <DesignProvider>
        <ServicesProvider apiUrl={apiUrl}>
          <RootNavigator initialState={initialNavigationState}>
            <SessionWatcher />
          </RootNavigator>
        </ServicesProvider>
      </DesignProvider>
    </PlatformContext>
  );
}
