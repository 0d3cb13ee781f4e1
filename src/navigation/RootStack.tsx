import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AuditLogScreen } from '@/screens/moderator/AuditLogScreen';
import { BadgeCandidatesScreen } from '@/screens/moderator/BadgeCandidatesScreen';
import { ComplaintReviewScreen } from '@/screens/moderator/ComplaintReviewScreen';
import { ManageCategoriesScreen } from '@/screens/moderator/ManageCategoriesScreen';
import { SuspendedUsersScreen } from '@/screens/moderator/SuspendedUsersScreen';
import { ProfileSetupScreen } from '@/screens/onboarding/ProfileSetupScreen';
import { SafetyRulesScreen } from '@/screens/onboarding/SafetyRulesScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { SuspendedScreen } from '@/screens/onboarding/SuspendedScreen';
import { VerifyCodeScreen } from '@/screens/onboarding/VerifyCodeScreen';
import { AuctionOffersScreen } from '@/screens/trader/AuctionOffersScreen';
import { BlockedUsersScreen } from '@/screens/trader/BlockedUsersScreen';
import { ChatScreen } from '@/screens/trader/ChatScreen';
import { EditProfileScreen } from '@/screens/trader/EditProfileScreen';
import { ItemDetailScreen } from '@/screens/trader/ItemDetailScreen';
import { ItemEditorScreen } from '@/screens/trader/ItemEditorScreen';
import { MeetingScreen } from '@/screens/trader/MeetingScreen';
import { MeetingProposalScreen } from '@/screens/trader/MeetingProposalScreen';
import { MyAuctionsScreen } from '@/screens/trader/MyAuctionsScreen';
import { MyItemsScreen } from '@/screens/trader/MyItemsScreen';
import { NotificationSettingsScreen } from '@/screens/trader/NotificationSettingsScreen';
import { PhotoViewerScreen } from '@/screens/trader/PhotoViewerScreen';
import { ProhibitedItemsScreen } from '@/screens/trader/ProhibitedItemsScreen';
import { SafetyGuideScreen } from '@/screens/trader/SafetyGuideScreen';
import { SavedScreen } from '@/screens/trader/SavedScreen';
import { SentRequestsScreen } from '@/screens/trader/SentRequestsScreen';
import { SettingsScreen } from '@/screens/trader/SettingsScreen';
import { TradeHistoryScreen } from '@/screens/trader/TradeHistoryScreen';
import { TraderProfileScreen } from '@/screens/trader/TraderProfileScreen';

import type { AccessLevel } from './accessLevel';
import { MainTabs } from './MainTabs';
import { preserveScreenOrder } from './preserveScreenOrder';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Not `presentation: 'modal'`: on iOS a native modal covers the app's sheets and toasts.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
// From iOS 26, a swipe to the right anywhere goes back, which would also take swipes between photos.
const PHOTO_OPTIONS = { fullScreenGestureEnabled: false };

/** Registers only the screens that `accessLevel` permits. Each screen draws its own header. */
export function RootStack({ accessLevel }: { accessLevel: AccessLevel }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={preserveScreenOrder}>
      {accessLevel === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
      {accessLevel === 'onboarding' && (
        <Stack.Group>
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          <Stack.Screen name="SafetyRules" component={SafetyRulesScreen} />
        </Stack.Group>
      )}
      {accessLevel === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {(accessLevel === 'trader' || accessLevel === 'moderator') && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen
            name="ItemEditor"
            component={ItemEditorScreen}
            options={FORM_OPTIONS}
            getId={({ params }) => params?.itemId ?? 'new'}
          />
          <Stack.Screen
            name="ItemDetail"
            component={ItemDetailScreen}
            options={PHOTO_OPTIONS}
            getId={({ params }) => params.itemId}
          />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ ...PHOTO_OPTIONS, animation: 'fade' }}
          />
          <Stack.Screen name="ProhibitedItems" component={ProhibitedItemsScreen} />
          <Stack.Screen name="MyItems" component={MyItemsScreen} />
          <Stack.Screen name="SentRequests" component={SentRequestsScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.matchId} />
          <Stack.Screen
            name="MeetingProposal"
            component={MeetingProposalScreen}
            options={FORM_OPTIONS}
            getId={({ params }) => params.matchId}
          />
          <Stack.Screen
            name="Meeting"
            component={MeetingScreen}
            getId={({ params }) => params.matchId}
          />
          <Stack.Screen name="SafetyGuide" component={SafetyGuideScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen
            name="AuctionOffers"
            component={AuctionOffersScreen}
            getId={({ params }) => params.itemId}
          />
          <Stack.Screen name="MyAuctions" component={MyAuctionsScreen} />
          <Stack.Screen
            name="TraderProfile"
            component={TraderProfileScreen}
            getId={({ params }) => params.userId}
          />
          <Stack.Screen name="Saved" component={SavedScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="TradeHistory" component={TradeHistoryScreen} />
        </Stack.Group>
      )}
      {accessLevel === 'moderator' && (
        <Stack.Group>
          <Stack.Screen
            name="ComplaintReview"
            component={ComplaintReviewScreen}
            getId={({ params }) => params.complaintId}
          />
          <Stack.Screen name="BadgeCandidates" component={BadgeCandidatesScreen} />
          <Stack.Screen name="SuspendedUsers" component={SuspendedUsersScreen} />
          <Stack.Screen name="ManageCategories" component={ManageCategoriesScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
