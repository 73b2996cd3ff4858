import './locales';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { ThemeProvider, useTheme } from './theme';
import { fonts } from './theme/fonts';

/** Shows the screens once the fonts and the stored state are loaded. It waits for no request. */
function StartedApp({ navigationRef }) {
  const runtime = useRuntime();
  const { isDark } = useTheme();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [isStarted, setIsStarted] = useState(false);
  const isReady = isStarted && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    runtime.start().then(() => setIsStarted(true), showBoundary);
    const subscription = AppState.addEventListener('change', (state) =>
      runtime.setIsInForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, [runtime, showBoundary]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigator navigationRef={navigationRef} />
    </>
  );
}

/** `runtime` comes from `createRuntime`. It lives outside React, so a render error cannot harm it. */
export function App({ runtime, navigationRef }) {
  const { appearance, textScale } = useStore(runtime.settingsStore, (state) => state.settings);

  function handleError(error) {
    hideSplashScreen();
    runtime.services.crashReporter.reportError(error);
  }

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider appearance={appearance} textScale={textScale}>
              <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleError}>
                <StartedApp navigationRef={navigationRef} />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
