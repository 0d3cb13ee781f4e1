import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { TranslationKey } from '@/i18n';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const tabs: Record<string, { labelKey: TranslationKey; icon: IconName; focusedIcon: IconName }> = {
  Home: { labelKey: 'navigation.home', icon: 'home-outline', focusedIcon: 'home' },
  Auctions: { labelKey: 'navigation.auctions', icon: 'hammer-outline', focusedIcon: 'hammer' },
  AddItem: {
    labelKey: 'navigation.addItem',
    icon: 'add-circle-outline',
    focusedIcon: 'add-circle',
  },
  Messages: {
    labelKey: 'navigation.messages',
    icon: 'chatbubbles-outline',
    focusedIcon: 'chatbubbles',
  },
  Review: {
    labelKey: 'navigation.review',
    icon: 'shield-half-outline',
    focusedIcon: 'shield-half',
  },
  Profile: {
    labelKey: 'navigation.profile',
    icon: 'person-circle-outline',
    focusedIcon: 'person-circle',
  },
};

/** Below this width per tab, labels shrink and tabs are sized by their content. */
const MIN_REGULAR_TAB_WIDTH = 70;

/** The label and icon come from the route name, the badge from the `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().width / state.routes.length < MIN_REGULAR_TAB_WIDTH;

  return (
    <View
      role="tablist"
      testID="tab-bar"
      className="flex-row border-t border-border bg-card px-0.5"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const tab = tabs[route.name];
        if (!tab) {
          throw new Error(`TabBar has no entry for route ${route.name}`);
        }
        const isFocused = state.index === index;
        const color = isFocused ? 'accent' : 'muted';
        const label = t(tab.labelKey);
        const badge = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function handlePress() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={badge > 0 ? t('navigation.tabWithBadge', { label, badge }) : label}
            onPress={handlePress}
            className={`min-w-11 items-center gap-0.5 py-2 active:opacity-60 ${isCompact ? 'grow' : 'flex-1'}`}
          >
            <View>
              <Icon name={isFocused ? tab.focusedIcon : tab.icon} size={24} color={color} />
              <View className="absolute -top-1.5 left-3.5 w-10 items-start">
                <CountBadge count={badge} />
              </View>
            </View>
            <Text
              variant="micro"
              weight={isFocused ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={isCompact ? 1 : 1.1}
              style={isCompact && { fontSize: 10 }}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
