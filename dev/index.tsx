import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { DevicePanel } from './stand-ins/DevicePanel';
import { readDeviceState } from './stand-ins/deviceState';
import { standInServices } from './stand-ins/services';

const apiUrl = readDeviceState('apiUrl');

registerRootComponent(
  window.location.pathname === '/device'
    ? DevicePanel
    : () => <App platform={standInServices} apiUrl={apiUrl} />,
);
