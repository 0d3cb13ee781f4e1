import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['denkas://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Auctions: 'auctions',
          Messages: 'messages',
          Review: 'review',
          Profile: 'profile',
        },
      },
      ItemEditor: 'editor/:itemId?',
      ItemDetail: 'items/:itemId',
      AuctionOffers: 'auctions/:itemId/offers',
      ProhibitedItems: 'prohibited-items',
      MyItems: 'my-items/:state?',
      MyAuctions: 'my-auctions',
      SentRequests: 'sent-requests',
      Chat: 'chats/:matchId',
      Meeting: 'chats/:matchId/meeting',
      MeetingProposal: 'chats/:matchId/meeting-proposal',
      SafetyGuide: 'safety-guide',
      BlockedUsers: 'blocked-users',
      TraderProfile: 'traders/:userId',
      Saved: 'saved',
      TradeHistory: 'trade-history',
      Settings: 'settings',
      EditProfile: 'settings/profile',
      NotificationSettings: 'settings/notifications',
      ComplaintReview: 'review/complaints/:complaintId',
      BadgeCandidates: 'review/badge-candidates',
      SuspendedUsers: 'review/suspended-users',
      ManageCategories: 'review/categories',
      AuditLog: 'review/audit-log',
    },
  },
};
