import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useReviewResultToast } from '@/components/item/useReviewResultToast';
import { TabBar } from '@/components/ui/TabBar';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useMessagesBadge } from '@/hooks/useMessagesBadge';
import { useMessagesSubscriptions } from '@/hooks/useMessagesSubscriptions';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useUpcomingMeetingsSync } from '@/hooks/useUpcomingMeetingsSync';
import { ReviewScreen } from '@/screens/moderator/ReviewScreen';
import { AuctionsScreen } from '@/screens/trader/AuctionsScreen';
import { HomeScreen } from '@/screens/trader/HomeScreen';
import { MessagesScreen } from '@/screens/trader/MessagesScreen';
import { ProfileScreen } from '@/screens/trader/ProfileScreen';

import type { RootScreenProps, TabParamList } from './types';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs({ navigation }: RootScreenProps<'Tabs'>) {
  const isModerator = useCurrentUser()?.role === 'moderator';
  const messagesBadge = useMessagesBadge();
  useMessagesSubscriptions();
  usePushRegistration();
  useLanguageSync();
  useNotificationTaps();
  useReviewResultToast();
  useUpcomingMeetingsSync();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Auctions" component={AuctionsScreen} />
      <Tab.Screen
        name="AddItem"
        listeners={{
          tabPress: (event) => {
            event.preventDefault();
            navigation.navigate('ItemEditor');
          },
        }}
      >
        {() => null}
      </Tab.Screen>
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: messagesBadge }}
      />
      {isModerator && <Tab.Screen name="Review" component={ReviewScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
