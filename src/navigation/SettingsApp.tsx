import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '../components/Dialog';
import { type TimePicker, TimePickerProvider } from '../components/TimePicker';
import { ColorsProvider } from '../hooks/useColors';
import { useAppState, useLayoutDirection } from '../hooks/useRuntime';
import { CrashScreen, ReadFailureScreen } from '../screens/FailureScreens';
import { PALETTES } from '../theme/colors';
import { RootNavigator } from './RootNavigator';

/** The root of the Activity. */
export function SettingsApp({ TimePicker }: { TimePicker: TimePicker }) {
  const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const direction = useLayoutDirection();
  // The screens would show defaults in place of unread records, and invite edits that get lost.
  const hasReadFailure = useAppState((state) => state.unreadableRecords.length > 0);
  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: colors.page }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <ColorsProvider value={colors}>
          <TimePickerProvider value={TimePicker}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <DialogHost>{hasReadFailure ? <ReadFailureScreen /> : <RootNavigator />}</DialogHost>
            </ErrorBoundary>
          </TimePickerProvider>
        </ColorsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
