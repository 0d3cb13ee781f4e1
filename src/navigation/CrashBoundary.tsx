import * as SplashScreen from 'expo-splash-screen';
import { Component, type ContextType, type PropsWithChildren } from 'react';

import { AdaptersContext } from '@/adapters/AdaptersContext';
import { CrashScreen } from '@/screens/onboarding/CrashScreen';

interface CrashBoundaryState {
  error: unknown;
}

/** Reports an error thrown during rendering, and offers to mount the screens again. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  static override contextType = AdaptersContext;
  override state: CrashBoundaryState = { error: undefined };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { error };
  }

  override componentDidCatch(error: unknown): void {
    // After an error in the first render, the navigator has not hidden the splash screen.
    SplashScreen.hide();
    (this.context as ContextType<typeof AdaptersContext>)?.reportError(error);
  }

  override render() {
    const { error } = this.state;
    if (error === undefined) {
      return this.props.children;
    }
    return <CrashScreen onRestart={() => this.setState({ error: undefined })} />;
  }
}
