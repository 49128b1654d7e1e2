import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { useColors } from '../hooks/useColors';
import { useAppState, useLayoutDirection, useRuntime } from '../hooks/useRuntime';
import { EdgeEditorScreen } from '../screens/editor/EdgeEditorScreen';
import { PanelEditorScreen } from '../screens/editor/PanelEditorScreen';
import { ExtrasScreen } from '../screens/extras/ExtrasScreen';
import { GesturesScreen } from '../screens/gestures/GesturesScreen';
import { HearingScreen } from '../screens/hearing/HearingScreen';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { TipsScreen } from '../screens/onboarding/TipsScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ScheduleFormScreen } from '../screens/schedules/ScheduleFormScreen';
import { AccessibilityScreen } from '../screens/settings/AccessibilityScreen';
import { AppRuleScreen } from '../screens/smart/AppRuleScreen';
import { SmartScreen } from '../screens/smart/SmartScreen';
import { SoundScreen } from '../screens/sound/SoundScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { store } = useRuntime();
  const colors = useColors();
  const direction = useLayoutDirection();
  const isOnboarded = useAppState((state) => state.records.appSettings.onboarded);
  const requestedScreen = useAppState((state) => state.requestedScreen);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !requestedScreen) return;
    navigationRef.navigate(requestedScreen);
    store.setState({ requestedScreen: null });
  }, [isReady, navigationRef, requestedScreen, store]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: direction === 'rtl' ? 'ios_from_left' : 'ios_from_right',
        }}
      >
        {isOnboarded ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="EdgeEditor" component={EdgeEditorScreen} />
            <Stack.Screen name="PanelEditor" component={PanelEditorScreen} />
            <Stack.Screen name="Gestures" component={GesturesScreen} />
            <Stack.Screen name="Smart" component={SmartScreen} />
            <Stack.Screen name="AppRule" component={AppRuleScreen} />
            <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
            <Stack.Screen name="Hearing" component={HearingScreen} />
            <Stack.Screen name="Sound" component={SoundScreen} />
            <Stack.Screen name="Extras" component={ExtrasScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
            <Stack.Screen name="Tips" component={TipsScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Accessibility" component={AccessibilityScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
