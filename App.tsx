import { QueryClientProvider } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary, ToastHost } from './src/components/common';
import { TerminalModeGate } from './src/components/terminal/TerminalModeGate';
import type { Device } from './src/device/device';
import { DeviceContext, useDevice } from './src/device/DeviceContext';
import { resolveLanguage } from './src/i18n';
import { AppNavigator } from './src/navigation/RootNavigator';
import { startConnectionMonitor } from './src/services/connectionMonitor';
import { loadRuntime, RuntimeContext, type Runtime } from './src/services/runtime';
import { useAppSelector } from './src/store';
import { ThemeProvider } from './src/theme/ThemeProvider';

function useLoadedRuntime(device: Device): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    void loadRuntime(device).then(setRuntime);
  }, [device]);
  useEffect(() => (runtime ? startConnectionMonitor(runtime) : undefined), [runtime]);
  useEffect(() => runtime?.dispose, [runtime]);
  return runtime;
}

function LanguageSync(): null {
  const preference = useAppSelector(state => state.preferences.language);
  const language = resolveLanguage(preference, useDevice().locale);
  useEffect(() => {
    if (i18next.language !== language) void i18next.changeLanguage(language);
  }, [language]);
  return null;
}

export function App({ device }: { device: Device }): ReactElement | null {
  const runtime = useLoadedRuntime(device);
  // The launch screen stays up until the stored session is restored.
  if (!runtime) return null;

  return (
    <DeviceContext value={device}>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider>
                  <LanguageSync />
                  <ErrorBoundary>
                    <TerminalModeGate>
                      <AppNavigator />
                    </TerminalModeGate>
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
