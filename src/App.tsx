import '../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useLayoutEffect, type ComponentType, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';

import { AdaptersContext } from '@/adapters/AdaptersContext';
import type { Adapters } from '@/adapters/types';
import { setServerUrl } from '@/api/serverUrl';
import { createHttpClient } from '@/api/session';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { fontAssets } from '@/constants/fonts';
import { i18n } from '@/i18n';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { restoreSession } from '@/store/sessionThunks';
import { watchConnectivity } from '@/store/watchConnectivity';

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestoring = useAppSelector((state) => state.auth.status === 'restoring');
  const { language, theme } = useAppSelector((state) => state.settings);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  if (isRestoring || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <ThemeProvider preference={theme}>
      <CrashBoundary>
        <RootNavigator />
      </CrashBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

interface AppOptions {
  serverUrl: string;
  adapters: Adapters;
  /** Provides the safe-area insets. The default reads them from the device. */
  SafeArea?: ComponentType<PropsWithChildren>;
}

/** Creates the store, starts restoring the stored session, and returns the root component. */
export function createApp({ serverUrl, adapters, SafeArea = SafeAreaProvider }: AppOptions) {
  void SplashScreen.preventAutoHideAsync();
  setServerUrl(serverUrl);
  const store = createStore(adapters, createHttpClient());
  store.dispatch(watchConnectivity());
  persistStore(store, null, () => {
    store.dispatch(restoreSession()).catch(adapters.reportError);
  });

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeArea>
          <KeyboardProvider>
            <AdaptersContext value={adapters}>
              <Provider store={store}>
                <AppContent />
              </Provider>
            </AdaptersContext>
          </KeyboardProvider>
        </SafeArea>
      </GestureHandlerRootView>
    );
  };
}
