import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { DevicePanel } from './stand-ins/DevicePanel';
import { readDeviceState } from './stand-ins/deviceState';
import { simulateFontScale } from './stand-ins/fontScale';
import { standInServices } from './stand-ins/services';

const apiUrl = readDeviceState('apiUrl');
simulateFontScale(readDeviceState('fontScale'));

registerRootComponent(
  window.location.pathname === '/device'
    ? DevicePanel
    : () => <App platform={standInServices} apiUrl={apiUrl} />,
);
