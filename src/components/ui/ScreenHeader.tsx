import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

export const HEADER_BAR_HEIGHT = 52;

interface ScreenHeaderProps {
  /** Text, or an element such as the chat partner. */
  title: ReactNode;
  leading?: 'back' | 'close';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** Muted text at the end of the bar. */
  detail?: string;
  actions?: ReactNode;
  bordered?: boolean;
}

/** The header of a pushed screen, with the status bar inset and the offline banner. */
export function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  detail,
  actions,
  bordered = true,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className={`border-border bg-card ${bordered ? 'border-b' : ''}`}
      style={{ paddingTop: insets.top }}
    >
      <FocusedStatusBar />
      <View className="flex-row items-center px-1.5" style={{ minHeight: HEADER_BAR_HEIGHT }}>
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${leading}`)}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View className="flex-1 pr-2">
          {typeof title === 'string' ? (
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {detail ? (
          <Text variant="secondary" color="muted" className="pr-2.5">
            {detail}
          </Text>
        ) : null}
        {actions}
      </View>
      <OfflineBanner />
    </View>
  );
}
