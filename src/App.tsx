import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionWatcher } from './components/account/SessionWatcher';
import { PhotoSyncProvider } from './components/car/PhotoSyncProvider';
import { DesignProvider } from './components/DesignProvider';
import { DueReminderWatcher } from './components/reminders/DueReminderWatcher';
import { ReminderCalendarProvider } from './components/reminders/ReminderCalendarProvider';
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
          <PhotoSyncProvider>
            <ReminderCalendarProvider>
              <RootNavigator initialState={initialNavigationState}>
                <SessionWatcher />
                <DueReminderWatcher />
              </RootNavigator>
            </ReminderCalendarProvider>
          </PhotoSyncProvider>
        </ServicesProvider>
      </DesignProvider>
    </PlatformContext>
  );
}
