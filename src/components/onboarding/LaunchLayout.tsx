import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/ui/Gradient';
import { Logo } from '@/components/ui/Logo';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Continues the splash screen. Shows `children` in a sheet, or a progress indicator without them. */
export function LaunchLayout({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Gradient className="flex-1">
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}>
        <View className="grow items-center justify-center gap-8 py-8">
          <Logo size={48} />
          {!children && (
            <ActivityIndicator color={colors.onPrimary} aria-label={t('common.loading')} />
          )}
        </View>
        {children ? (
          <View
            className="rounded-t-sheet bg-card pt-4"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {children}
          </View>
        ) : null}
      </ScrollView>
    </Gradient>
  );
}
