import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen, such as a notification handler. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
