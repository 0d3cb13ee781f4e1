import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CodeSent, ItemState, Onboarding } from '@/api/generated';

export type TabParamList = {
  Home: undefined;
  Auctions: undefined;
  AddItem: undefined;
  Messages: undefined;
  Review: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: CodeSent;
  ProfileSetup: { reservedName: string } | undefined;
  SafetyRules: Omit<Onboarding, 'language' | 'acceptsRules'>;
  Suspended: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemEditor: { itemId?: string } | undefined;
  ItemDetail: { itemId: string };
  PhotoViewer: { urls: string[]; index: number };
  ProhibitedItems: undefined;
  MyItems: { state?: ItemState } | undefined;
  SentRequests: undefined;
  Chat: { matchId: string };
  MeetingProposal: { matchId: string };
  Meeting: { matchId: string };
  SafetyGuide: undefined;
  BlockedUsers: undefined;
  AuctionOffers: { itemId: string };
  MyAuctions: undefined;
  TraderProfile: { userId: string; tab?: 'items' | 'ratings' };
  Saved: { tab?: 'items' | 'searches' } | undefined;
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  TradeHistory: undefined;

  ComplaintReview: { complaintId: string };
  BadgeCandidates: undefined;
  SuspendedUsers: undefined;
  ManageCategories: undefined;
  AuditLog: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

// React Navigation's documented way to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
