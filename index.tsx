import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { nativeServices } from './src/platform/native/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set');
}

// The app hides the splash screen once its stored state is loaded.
void preventAutoHideAsync();

registerRootComponent(() => <App platform={nativeServices} apiUrl={apiUrl} />);
