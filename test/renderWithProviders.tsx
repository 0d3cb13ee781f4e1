import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AdaptersContext } from '@/adapters/AdaptersContext';

import { createTestStore } from './testStore';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` in English. Pass `testStore` to mock responses before the first render. */
export async function renderWithProviders(element: ReactElement, testStore = createTestStore()) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <AdaptersContext value={testStore.adapters}>
            <Provider store={testStore.store}>
              <NavigationContainer>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              </NavigationContainer>
            </Provider>
          </AdaptersContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }
  await testStore.rehydration;
  return { ...testStore, ...render(element, { wrapper: Providers }) };
}
