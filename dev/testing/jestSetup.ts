import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Screen tests wait for loopback HTTP, on machines that run several test files at once.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// The test renderer has no native view tags, and every sheet would warn of its missing one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

/** Library components that update from their own timers, which a test cannot wrap in act(). */
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'ForwardRef(FlashList)', 'ViewHolderCollection'];

const logError = console.error;
console.error = (...args: unknown[]): void => {
  const [format, componentName] = args.slice(0, 2).map(String);
  const isLibraryActWarning =
    format?.includes('not wrapped in act') && TIMER_DRIVEN_COMPONENTS.includes(componentName ?? '');
  if (!isLibraryActWarning) {
    logError(...args);
  }
};
