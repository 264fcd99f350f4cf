import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SnackbarHost } from './components/ui';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { UnexpectedErrorScreen } from './screens/UnexpectedErrorScreen';
import { createServices, startServices } from './stores/services';
import { darkTheme, lightTheme } from './theme/themes';
import { FONT_ASSETS } from './theme/typography';

/** `firebase` holds the SDK clients and `device` the adapters in device/. The entry point creates both. */
export function App({ firebase, device }) {
  const [services] = useState(() => createServices({ firebase, device }));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => startServices(services), [services]);

  // The splash screen stays until the first view is rendered.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <SnackbarHost />
            </PaperProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
