import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Gradient } from '@/components/ui/Gradient';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

interface OnboardingLayoutProps {
  /** The content of the brand panel. */
  panel: ReactNode;
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A brand panel under an overlapping sheet. Both scroll, so that the keyboard covers no field. */
export function OnboardingLayout({ panel, title, footer, children }: OnboardingLayoutProps) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollScreen surface="card" contentClassName="" footer={footer} footerBordered={isShortWindow}>
      <FocusedStatusBar onDarkSurface />
      <Gradient className="pb-7" style={{ paddingTop: insets.top }}>
        {panel}
      </Gradient>
      <View
        className={`-mt-7 grow rounded-t-sheet bg-card px-4 pb-2 ${isShortWindow ? 'gap-3 pt-5' : 'gap-4 pt-6'}`}
      >
        <Text variant="title" role="heading">
          {title}
        </Text>
        {children}
      </View>
    </ScrollScreen>
  );
}
