import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetProvider } from '../components/SheetProvider';
import { usePlatform } from '../platform/PlatformContext';
import { AboutScreen } from '../screens/AboutScreen';
import { BatteryHealthScreen } from '../screens/BatteryHealthScreen';
import { BatteryHealthFormScreen } from '../screens/BatteryHealthFormScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DrivingSettingsScreen } from '../screens/DrivingSettingsScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { EditorBannerFormScreen } from '../screens/EditorBannerFormScreen';
import { EditorModelFormScreen } from '../screens/EditorModelFormScreen';
import { EditorTariffFormScreen } from '../screens/EditorTariffFormScreen';
import { ModelDetailScreen } from '../screens/ModelDetailScreen';
import { PendingEditsScreen } from '../screens/PendingEditsScreen';
import { ReminderFormScreen } from '../screens/ReminderFormScreen';
import { SessionFormScreen } from '../screens/SessionFormScreen';
import { SetPasswordScreen } from '../screens/SetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StationDetailScreen } from '../screens/StationDetailScreen';
import { VehicleFormScreen } from '../screens/VehicleFormScreen';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [colors, colorScheme],
  );
}

interface RootNavigatorProps {
  /** Takes precedence over the link that opened the app. */
  initialState?: InitialState;
  /** Rendered beside the screens, with access to `useNavigation`. */
  children?: ReactNode;
}

export function RootNavigator({ initialState, children }: RootNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => system.hideSplashScreen()}
    >
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ModelDetail" component={ModelDetailScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="StationDetail" component={StationDetailScreen} />
          <Stack.Screen name="BatteryHealth" component={BatteryHealthScreen} />
          <Stack.Screen name="PendingEdits" component={PendingEditsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          {/* Forms only slide up: a native iOS modal would cover sheets and toasts. */}
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              // From iOS 26 a swipe anywhere goes back, which competes with dragging a slider.
              fullScreenGestureEnabled: false,
            }}
          >
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
            <Stack.Screen name="SessionForm" component={SessionFormScreen} />
            <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
            <Stack.Screen name="BatteryHealthForm" component={BatteryHealthFormScreen} />
            <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
            <Stack.Screen name="DrivingSettings" component={DrivingSettingsScreen} />
            <Stack.Screen name="EditorModelForm" component={EditorModelFormScreen} />
            <Stack.Screen name="EditorTariffForm" component={EditorTariffFormScreen} />
            <Stack.Screen name="EditorBannerForm" component={EditorBannerFormScreen} />
          </Stack.Group>
        </Stack.Navigator>
        {children}
      </SheetProvider>
    </NavigationContainer>
  );
}
