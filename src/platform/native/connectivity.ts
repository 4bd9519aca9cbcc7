import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../connectivity';

// NetInfo's reachability probe calls a Google address by default. The app's own requests already
// show whether the server is reachable, so only the link state is used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: ConnectivityService = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
