import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useGetMeQuery } from '@/api/account';
import { WarningGate } from '@/components/moderation/WarningGate';
import { MatchCelebration } from '@/components/requests/MatchCelebration';
import { useThemeColors, useThemeScheme } from '@/hooks/useThemeColors';
import { LaunchScreen } from '@/screens/onboarding/LaunchScreen';
import { useAppSelector } from '@/store/hooks';

import { getAccessLevel } from './accessLevel';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

export function RootNavigator() {
  const isSignedIn = useAppSelector((state) => state.auth.status === 'signedIn');
  const meQuery = useGetMeQuery(undefined, { skip: !isSignedIn });
  const { background, card, text, border, accent } = useThemeColors();
  const baseTheme = useThemeScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => SplashScreen.hide(), []);

  const user = meQuery.currentData;
  if (isSignedIn && !user) {
    const error = meQuery.isFetching ? undefined : meQuery.error;
    return <LaunchScreen error={error} onRetry={() => void meQuery.refetch()} />;
  }

  const colors = { ...baseTheme.colors, background, card, text, border, primary: accent };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...baseTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <WarningGate warning={isSignedIn && user?.status === 'active' ? user.warning : null}>
        <BottomSheetModalProvider>
          <RootStack accessLevel={isSignedIn && user ? getAccessLevel(user) : 'signedOut'} />
        </BottomSheetModalProvider>
      </WarningGate>
      <MatchCelebration />
    </NavigationContainer>
  );
}
