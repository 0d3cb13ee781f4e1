import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SanctionResponse } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { SanctionDetails } from './SanctionDetails';

interface SanctionPageProps {
  icon: IconName;
  title: string;
  message: string;
  sanction: SanctionResponse | null;
  footer: ReactNode;
  children: ReactNode;
}

/** The full-screen layout in which a trader reads a warning or a suspension. */
export function SanctionPage({
  icon,
  title,
  message,
  sanction,
  footer,
  children,
}: SanctionPageProps) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollScreen footer={footer} contentClassName="pb-4">
      <StatusBar style="light" />
      <Gradient className="z-10 rounded-b-header" style={{ paddingTop: insets.top }}>
        <View className={`items-center ${isShortWindow ? 'gap-1 px-4 pb-4 pt-2' : 'gap-2 p-6'}`}>
          <IconCircle
            icon={icon}
            tone="glass"
            iconColor="goldOnGradient"
            size={isShortWindow ? 44 : 64}
          />
          <Text
            variant={isShortWindow ? 'subtitle' : 'title'}
            role="heading"
            color="onPrimary"
            className="mt-1 text-center"
          >
            {title}
          </Text>
          <Text
            variant={isShortWindow ? 'secondary' : 'body'}
            color="onPrimary"
            className="text-center"
          >
            {message}
          </Text>
        </View>
      </Gradient>
      <OfflineBanner underRoundedHeader />
      <View className="gap-3 px-4 pt-4">
        {sanction && (
          <Card className="p-3">
            <SanctionDetails sanction={sanction} />
          </Card>
        )}
        {children}
      </View>
    </ScrollScreen>
  );
}
