import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ApiClientContext } from './api/ApiClient';
import { ErrorBoundary, RecoveryView } from './components/ErrorBoundary';
import { ToastHost } from './components/toast';
import { DraftsProvider } from './drafts/DraftsProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Adapters } from './platform/adapters';
import { AdaptersContext, useAdapters } from './platform/AdaptersContext';
import { type AppServices, startApp } from './startApp';
import { useAppSelector } from './store/hooks';
import { COLOR_SCHEMES, ColorSchemeContext } from './theme';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [services, setServices] = useState<AppServices | null>(null);
  const [hasStartFailed, setHasStartFailed] = useState(false);

  useEffect(() => {
    if (!hasStartFailed) {
      startApp(adapters).then(setServices, () => setHasStartFailed(true));
    }
  }, [adapters, hasStartFailed]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {hasStartFailed && <RecoveryView onRecover={() => setHasStartFailed(false)} />}
      {services && (
        <AdaptersContext value={adapters}>
          <StoreProvider store={services.store}>
            <QueryClientProvider client={services.queryClient}>
              <ApiClientContext value={services.api}>
                <ThemedApp />
              </ApiClientContext>
            </QueryClientProvider>
          </StoreProvider>
        </AdaptersContext>
      )}
    </GestureHandlerRootView>
  );
}

function ThemedApp(): ReactElement {
  const preference = useAppSelector(state => state.settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const { appearance } = useAdapters();

  useEffect(() => {
    appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [appearance, preference]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <ErrorBoundary>
            <DraftsProvider>
              <RootNavigator />
            </DraftsProvider>
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLOR_SCHEMES.dark.background },
});
