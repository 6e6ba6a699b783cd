import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT_ASSET } from './components/Icon.js';
import { StorageBanner } from './components/StorageBanner.js';
import { AccountProvider } from './contexts/AccountContext.js';
import { RecordsProvider } from './contexts/RecordsContext.js';
import { ScoreQueueProvider } from './contexts/ScoreQueueContext.js';
import { SelectedLeaderboardProvider } from './contexts/SelectedLeaderboardContext.js';
import { ServicesContext } from './contexts/ServicesContext.js';
import { PlaySessionProvider } from './modes/play/PlaySessionContext.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { RECORDS } from './records.js';
import { ErrorScreen } from './screens/ErrorScreen.js';
import { colors } from './utils/theme.js';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...ICON_FONT_ASSET,
};

SplashScreen.preventAutoHideAsync();

function StateProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <RecordsProvider records={RECORDS}>
        <AccountProvider>
          <ScoreQueueProvider>
            <SelectedLeaderboardProvider>
              <PlaySessionProvider>{children}</PlaySessionProvider>
            </SelectedLeaderboardProvider>
          </ScoreQueueProvider>
        </AccountProvider>
      </RecordsProvider>
    </ServicesContext>
  );
}

/** `services` holds everything that a development build or a test replaces with a stand-in. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <StateProviders services={services}>
          <ErrorBoundary FallbackComponent={ErrorScreen} onError={SplashScreen.hide}>
            {(areFontsLoaded || fontError) && <AppNavigator onReady={SplashScreen.hide} />}
          </ErrorBoundary>
          <StorageBanner />
        </StateProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
