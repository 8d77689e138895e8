import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { ConfirmHost, ToastHost } from './components/ui';
import { watchConnectivity } from './device/connectivity';
import { startCrashReports } from './device/crashReports';
import { useDocumentLanguage } from './device/documentLanguage';
import { queryClient, showFailure } from './hooks/queryClient';
import { libraryQuery } from './hooks/runLibrary';
import { RootNavigator } from './navigation/RootNavigator';
import { loadPersistedStores } from './stores/persistedStore';
import { resumeSession } from './stores/session';
import { colours, COLUMN_WIDTH } from './theme';

startCrashReports();
void preventAutoHideAsync();
watchConnectivity();

/** The splash screen stays until what the device stored has been read. */
function useStoredState(): boolean {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    // The runs are read while the first screen is being built.
    void queryClient.prefetchQuery(libraryQuery);
    void loadPersistedStores()
      .then(resumeSession)
      .catch(showFailure)
      .then(() => {
        setLoaded(true);
        return hideAsync();
      });
  }, []);
  return loaded;
}

export function App(): ReactElement {
  const loaded = useStoredState();
  useDocumentLanguage();
  return (
    <GestureHandlerRootView style={styles.column}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <CrashBoundary>{loaded && <RootNavigator />}</CrashBoundary>
          <ToastHost />
          <ConfirmHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colours.page,
  },
});
