import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/code`, method: 'POST', body: queryArg.codeRequest }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/logout`,
        method: 'POST',
        body: queryArg.refreshTokenBody,
      }),
    }),
    getSignInMethods: build.query<GetSignInMethodsApiResponse, GetSignInMethodsApiArg>({
      query: () => ({ url: `/auth/methods` }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshTokenBody,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.codeVerification,
      }),
    }),
    listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
      query: (queryArg) => ({
        url: `/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    listCategories: build.query<ListCategoriesApiResponse, ListCategoriesApiArg>({
      query: () => ({ url: `/categories` }),
    }),
    listChats: build.query<ListChatsApiResponse, ListChatsApiArg>({
      query: (queryArg) => ({
        url: `/chats`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
      query: () => ({ url: `/cities` }),
    }),
    fileComplaint: build.mutation<FileComplaintApiResponse, FileComplaintApiArg>({
      query: (queryArg) => ({ url: `/complaints`, method: 'POST', body: queryArg.newComplaint }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({ url: `/devices`, method: 'POST', body: queryArg.deviceRegistration }),
    }),
    checkLiveness: build.query<CheckLivenessApiResponse, CheckLivenessApiArg>({
      query: () => ({ url: `/health/live` }),
    }),
    checkReadiness: build.query<CheckReadinessApiResponse, CheckReadinessApiArg>({
      query: () => ({ url: `/health/ready` }),
    }),
    listItems: build.query<ListItemsApiResponse, ListItemsApiArg>({
      query: (queryArg) => ({
        url: `/items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          query: queryArg.query,
          categoryId: queryArg.categoryId,
          cityCode: queryArg.cityCode,
          district: queryArg.district,
          band: queryArg.band,
          condition: queryArg.condition,
          mode: queryArg.mode,
          bandScope: queryArg.bandScope,
          offeredItemId: queryArg.offeredItemId,
          mutualFit: queryArg.mutualFit,
        },
      }),
    }),
    getItem: build.query<GetItemApiResponse, GetItemApiArg>({
      query: (queryArg) => ({ url: `/items/${encodeURIComponent(String(queryArg.itemId))}` }),
    }),
    saveItem: build.mutation<SaveItemApiResponse, SaveItemApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: 'PUT',
        body: queryArg.itemForm,
      }),
    }),
    assessItemEdit: build.mutation<AssessItemEditApiResponse, AssessItemEditApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.itemId))}/edit-impact`,
        method: 'POST',
        body: queryArg.itemForm,
      }),
    }),
    listOfferOptions: build.query<ListOfferOptionsApiResponse, ListOfferOptionsApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.itemId))}/offer-options`,
      }),
    }),
    uploadPhotos: build.mutation<UploadPhotosApiResponse, UploadPhotosApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.itemId))}/photos`,
        method: 'POST',
        body: queryArg.bodyUploadPhotos,
      }),
    }),
    relistItem: build.mutation<RelistItemApiResponse, RelistItemApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.itemId))}/relist`,
        method: 'POST',
        body: queryArg.relisting,
      }),
    }),
    withdrawItem: build.mutation<WithdrawItemApiResponse, WithdrawItemApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.itemId))}/withdraw`,
        method: 'POST',
      }),
    }),
    getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
      query: (queryArg) => ({ url: `/matches/${encodeURIComponent(String(queryArg.matchId))}` }),
    }),
    undoAgreement: build.mutation<UndoAgreementApiResponse, UndoAgreementApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/agreement`,
        method: 'DELETE',
      }),
    }),
    agreeToPrices: build.mutation<AgreeToPricesApiResponse, AgreeToPricesApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/agreement`,
        method: 'POST',
        body: queryArg.agreement,
      }),
    }),
    cancelTrade: build.mutation<CancelTradeApiResponse, CancelTradeApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/cancellation`,
        method: 'POST',
        body: queryArg.cancellation,
      }),
    }),
    markCompleted: build.mutation<MarkCompletedApiResponse, MarkCompletedApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/completion`,
        method: 'POST',
      }),
    }),
    proposeMeeting: build.mutation<ProposeMeetingApiResponse, ProposeMeetingApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/meetings`,
        method: 'POST',
        body: queryArg.newMeeting,
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/messages`,
        params: {
          afterSequence: queryArg.afterSequence,
          beforeSequence: queryArg.beforeSequence,
          limit: queryArg.limit,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/messages`,
        method: 'POST',
        body: queryArg.newMessage,
      }),
    }),
    setPrice: build.mutation<SetPriceApiResponse, SetPriceApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/price`,
        method: 'PUT',
        body: queryArg.priceChange,
      }),
    }),
    getMatchRatings: build.query<GetMatchRatingsApiResponse, GetMatchRatingsApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/rating`,
      }),
    }),
    rateTrade: build.mutation<RateTradeApiResponse, RateTradeApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/rating`,
        method: 'POST',
        body: queryArg.newRating,
      }),
    }),
    markRead: build.mutation<MarkReadApiResponse, MarkReadApiArg>({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/read-position`,
        method: 'PUT',
        body: queryArg.readPosition,
      }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.profileUpdate }),
    }),
    listOwnAuctions: build.query<ListOwnAuctionsApiResponse, ListOwnAuctionsApiArg>({
      query: (queryArg) => ({
        url: `/me/auctions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getOwnAuction: build.query<GetOwnAuctionApiResponse, GetOwnAuctionApiArg>({
      query: (queryArg) => ({ url: `/me/auctions/${encodeURIComponent(String(queryArg.itemId))}` }),
    }),
    listAuctionOffers: build.query<ListAuctionOffersApiResponse, ListAuctionOffersApiArg>({
      query: (queryArg) => ({
        url: `/me/auctions/${encodeURIComponent(String(queryArg.itemId))}/offers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    exportMyData: build.mutation<ExportMyDataApiResponse, ExportMyDataApiArg>({
      query: () => ({ url: `/me/export`, method: 'POST' }),
    }),
    getInbox: build.query<GetInboxApiResponse, GetInboxApiArg>({
      query: () => ({ url: `/me/inbox` }),
    }),
    countOwnItems: build.query<CountOwnItemsApiResponse, CountOwnItemsApiArg>({
      query: () => ({ url: `/me/item-counts` }),
    }),
    listOwnItems: build.query<ListOwnItemsApiResponse, ListOwnItemsApiArg>({
      query: (queryArg) => ({
        url: `/me/items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          state: queryArg.state,
        },
      }),
    }),
    completeOnboarding: build.mutation<CompleteOnboardingApiResponse, CompleteOnboardingApiArg>({
      query: (queryArg) => ({ url: `/me/onboarding`, method: 'POST', body: queryArg.onboarding }),
    }),
    listSavedItems: build.query<ListSavedItemsApiResponse, ListSavedItemsApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    removeSavedItem: build.mutation<RemoveSavedItemApiResponse, RemoveSavedItemApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: 'DELETE',
      }),
    }),
    addSavedItem: build.mutation<AddSavedItemApiResponse, AddSavedItemApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: 'PUT',
      }),
    }),
    listSavedSearches: build.query<ListSavedSearchesApiResponse, ListSavedSearchesApiArg>({
      query: () => ({ url: `/me/saved-searches` }),
    }),
    saveSearch: build.mutation<SaveSearchApiResponse, SaveSearchApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-searches`,
        method: 'POST',
        body: queryArg.newSavedSearch,
      }),
    }),
    deleteSavedSearch: build.mutation<DeleteSavedSearchApiResponse, DeleteSavedSearchApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-searches/${encodeURIComponent(String(queryArg.searchId))}`,
        method: 'DELETE',
      }),
    }),
    markSearchOpened: build.mutation<MarkSearchOpenedApiResponse, MarkSearchOpenedApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-searches/${encodeURIComponent(String(queryArg.searchId))}/open`,
        method: 'POST',
      }),
    }),
    listTradeHistory: build.query<ListTradeHistoryApiResponse, ListTradeHistoryApiArg>({
      query: (queryArg) => ({
        url: `/me/trades`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          state: queryArg.state,
        },
      }),
    }),
    listUpcomingMeetings: build.query<ListUpcomingMeetingsApiResponse, ListUpcomingMeetingsApiArg>({
      query: () => ({ url: `/me/upcoming-meetings` }),
    }),
    acknowledgeWarning: build.mutation<AcknowledgeWarningApiResponse, AcknowledgeWarningApiArg>({
      query: (queryArg) => ({
        url: `/me/warnings/${encodeURIComponent(String(queryArg.warningId))}/acknowledgement`,
        method: 'POST',
      }),
    }),
    checkMeetingPlace: build.mutation<CheckMeetingPlaceApiResponse, CheckMeetingPlaceApiArg>({
      query: (queryArg) => ({
        url: `/meeting-place-checks`,
        method: 'POST',
        body: queryArg.placeQuery,
      }),
    }),
    acceptMeeting: build.mutation<AcceptMeetingApiResponse, AcceptMeetingApiArg>({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}/accept`,
        method: 'POST',
      }),
    }),
    cancelMeeting: build.mutation<CancelMeetingApiResponse, CancelMeetingApiArg>({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}/cancellation`,
        method: 'POST',
      }),
    }),
    listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
      query: (queryArg) => ({
        url: `/moderation/audit-log`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listBadgeCandidates: build.query<ListBadgeCandidatesApiResponse, ListBadgeCandidatesApiArg>({
      query: (queryArg) => ({
        url: `/moderation/badge-candidates`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    addCategory: build.mutation<AddCategoryApiResponse, AddCategoryApiArg>({
      query: (queryArg) => ({
        url: `/moderation/categories`,
        method: 'POST',
        body: queryArg.categoryForm,
      }),
    }),
    updateCategory: build.mutation<UpdateCategoryApiResponse, UpdateCategoryApiArg>({
      query: (queryArg) => ({
        url: `/moderation/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
        method: 'PUT',
        body: queryArg.categoryForm,
      }),
    }),
    reorderCategories: build.mutation<ReorderCategoriesApiResponse, ReorderCategoriesApiArg>({
      query: (queryArg) => ({
        url: `/moderation/category-order`,
        method: 'PUT',
        body: queryArg.categoryOrder,
      }),
    }),
    listOpenComplaints: build.query<ListOpenComplaintsApiResponse, ListOpenComplaintsApiArg>({
      query: (queryArg) => ({
        url: `/moderation/complaints`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getComplaintDetail: build.query<GetComplaintDetailApiResponse, GetComplaintDetailApiArg>({
      query: (queryArg) => ({
        url: `/moderation/complaints/${encodeURIComponent(String(queryArg.complaintId))}`,
      }),
    }),
    dismissComplaint: build.mutation<DismissComplaintApiResponse, DismissComplaintApiArg>({
      query: (queryArg) => ({
        url: `/moderation/complaints/${encodeURIComponent(String(queryArg.complaintId))}/dismiss`,
        method: 'POST',
      }),
    }),
    listComplaintMessages: build.query<
      ListComplaintMessagesApiResponse,
      ListComplaintMessagesApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/complaints/${encodeURIComponent(String(queryArg.complaintId))}/messages`,
        params: {
          afterSequence: queryArg.afterSequence,
          beforeSequence: queryArg.beforeSequence,
          limit: queryArg.limit,
        },
      }),
    }),
    suspendUser: build.mutation<SuspendUserApiResponse, SuspendUserApiArg>({
      query: (queryArg) => ({
        url: `/moderation/complaints/${encodeURIComponent(String(queryArg.complaintId))}/suspend`,
        method: 'POST',
        body: queryArg.newSanction,
      }),
    }),
    warnUser: build.mutation<WarnUserApiResponse, WarnUserApiArg>({
      query: (queryArg) => ({
        url: `/moderation/complaints/${encodeURIComponent(String(queryArg.complaintId))}/warn`,
        method: 'POST',
        body: queryArg.newSanction,
      }),
    }),
    listReviewItems: build.query<ListReviewItemsApiResponse, ListReviewItemsApiArg>({
      query: (queryArg) => ({
        url: `/moderation/items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    approveItem: build.mutation<ApproveItemApiResponse, ApproveItemApiArg>({
      query: (queryArg) => ({
        url: `/moderation/items/${encodeURIComponent(String(queryArg.itemId))}/approve`,
        method: 'POST',
        body: queryArg.itemApproval,
      }),
    }),
    rejectItem: build.mutation<RejectItemApiResponse, RejectItemApiArg>({
      query: (queryArg) => ({
        url: `/moderation/items/${encodeURIComponent(String(queryArg.itemId))}/reject`,
        method: 'POST',
        body: queryArg.itemRejection,
      }),
    }),
    removeRatingComment: build.mutation<RemoveRatingCommentApiResponse, RemoveRatingCommentApiArg>({
      query: (queryArg) => ({
        url: `/moderation/ratings/${encodeURIComponent(String(queryArg.ratingId))}/comment`,
        method: 'DELETE',
      }),
    }),
    getModerationSummary: build.query<GetModerationSummaryApiResponse, GetModerationSummaryApiArg>({
      query: () => ({ url: `/moderation/summary` }),
    }),
    listSuspendedUsers: build.query<ListSuspendedUsersApiResponse, ListSuspendedUsersApiArg>({
      query: (queryArg) => ({
        url: `/moderation/suspended-users`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    removeBadge: build.mutation<RemoveBadgeApiResponse, RemoveBadgeApiArg>({
      query: (queryArg) => ({
        url: `/moderation/users/${encodeURIComponent(String(queryArg.userId))}/badge`,
        method: 'DELETE',
      }),
    }),
    grantBadge: build.mutation<GrantBadgeApiResponse, GrantBadgeApiArg>({
      query: (queryArg) => ({
        url: `/moderation/users/${encodeURIComponent(String(queryArg.userId))}/badge`,
        method: 'PUT',
      }),
    }),
    liftSuspension: build.mutation<LiftSuspensionApiResponse, LiftSuspensionApiArg>({
      query: (queryArg) => ({
        url: `/moderation/users/${encodeURIComponent(String(queryArg.userId))}/suspension`,
        method: 'DELETE',
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.key))}/${encodeURIComponent(String(queryArg.size))}`,
        params: {
          expires: queryArg.expires,
          signature: queryArg.signature,
        },
      }),
    }),
    getSupportContact: build.query<GetSupportContactApiResponse, GetSupportContactApiArg>({
      query: () => ({ url: `/support` }),
    }),
    listTradeRequests: build.query<ListTradeRequestsApiResponse, ListTradeRequestsApiArg>({
      query: (queryArg) => ({
        url: `/trade-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          direction: queryArg.direction,
        },
      }),
    }),
    sendTradeRequest: build.mutation<SendTradeRequestApiResponse, SendTradeRequestApiArg>({
      query: (queryArg) => ({
        url: `/trade-requests`,
        method: 'POST',
        body: queryArg.newTradeRequest,
      }),
    }),
    getTradeRequest: build.query<GetTradeRequestApiResponse, GetTradeRequestApiArg>({
      query: (queryArg) => ({
        url: `/trade-requests/${encodeURIComponent(String(queryArg.requestId))}`,
      }),
    }),
    acceptTradeRequest: build.mutation<AcceptTradeRequestApiResponse, AcceptTradeRequestApiArg>({
      query: (queryArg) => ({
        url: `/trade-requests/${encodeURIComponent(String(queryArg.requestId))}/accept`,
        method: 'POST',
      }),
    }),
    declineTradeRequest: build.mutation<DeclineTradeRequestApiResponse, DeclineTradeRequestApiArg>({
      query: (queryArg) => ({
        url: `/trade-requests/${encodeURIComponent(String(queryArg.requestId))}/decline`,
        method: 'POST',
      }),
    }),
    withdrawTradeRequest: build.mutation<
      WithdrawTradeRequestApiResponse,
      WithdrawTradeRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/trade-requests/${encodeURIComponent(String(queryArg.requestId))}/withdraw`,
        method: 'POST',
      }),
    }),
    getTrader: build.query<GetTraderApiResponse, GetTraderApiArg>({
      query: (queryArg) => ({ url: `/traders/${encodeURIComponent(String(queryArg.userId))}` }),
    }),
    listTraderItems: build.query<ListTraderItemsApiResponse, ListTraderItemsApiArg>({
      query: (queryArg) => ({
        url: `/traders/${encodeURIComponent(String(queryArg.userId))}/items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTraderRatings: build.query<ListTraderRatingsApiResponse, ListTraderRatingsApiArg>({
      query: (queryArg) => ({
        url: `/traders/${encodeURIComponent(String(queryArg.userId))}/ratings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    describeSocketEvents: build.query<DescribeSocketEventsApiResponse, DescribeSocketEventsApiArg>({
      query: () => ({ url: `/socket.io` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type RequestCodeApiResponse = /** status 202 Successful Response */ CodeSent;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  refreshTokenBody: RefreshTokenBody;
};
export type GetSignInMethodsApiResponse = /** status 200 Successful Response */ SignInMethods;
export type GetSignInMethodsApiArg = void;
export type RefreshTokensApiResponse = /** status 200 Successful Response */ TokenPair;
export type RefreshTokensApiArg = {
  refreshTokenBody: RefreshTokenBody;
};
export type VerifyCodeApiResponse = /** status 200 Successful Response */ TokenPair;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type ListBlockedUsersApiResponse = /** status 200 Successful Response */ PageBlockedUser;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type ListCategoriesApiResponse = /** status 200 Successful Response */ PageCategoryResponse;
export type ListCategoriesApiArg = void;
export type ListChatsApiResponse = /** status 200 Successful Response */ PageChat;
export type ListChatsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListCitiesApiResponse = /** status 200 Successful Response */ PageCity;
export type ListCitiesApiArg = void;
export type FileComplaintApiResponse = /** status 200 Successful Response */ ComplaintReceipt;
export type FileComplaintApiArg = {
  newComplaint: NewComplaint;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type CheckLivenessApiResponse = /** status 200 Successful Response */ unknown;
export type CheckLivenessApiArg = void;
export type CheckReadinessApiResponse = /** status 200 Successful Response */ unknown;
export type CheckReadinessApiArg = void;
export type ListItemsApiResponse = /** status 200 Successful Response */ PageItemCard;
export type ListItemsApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Prefixes of words in the title. */
  query?: string | null;
  categoryId?: string | null;
  cityCode?: number | null;
  district?: string | null;
  band?: number | null;
  condition?: ItemCondition | null;
  /** `auction` sorts by the end time instead of newest first. */
  mode?: ItemMode | null;
  /** A viewer without active items has no range yet, and sees every band. */
  bandScope?: BandScope;
  /** Only what this active item of the viewer can be offered for. */
  offeredItemId?: string | null;
  /** Only items that are a mutual fit. */
  mutualFit?: boolean;
};
export type GetItemApiResponse = /** status 200 Successful Response */ ItemDetail;
export type GetItemApiArg = {
  itemId: string;
};
export type SaveItemApiResponse = /** status 200 Successful Response */ ItemDetail;
export type SaveItemApiArg = {
  itemId: string;
  itemForm: ItemForm;
};
export type AssessItemEditApiResponse = /** status 200 Successful Response */ EditImpact;
export type AssessItemEditApiArg = {
  itemId: string;
  itemForm: ItemForm;
};
export type ListOfferOptionsApiResponse = /** status 200 Successful Response */ OfferOptions;
export type ListOfferOptionsApiArg = {
  itemId: string;
};
export type UploadPhotosApiResponse = /** status 200 Successful Response */ UploadedPhotos;
export type UploadPhotosApiArg = {
  itemId: string;
  bodyUploadPhotos: BodyUploadPhotos;
};
export type RelistItemApiResponse = /** status 200 Successful Response */ ItemDetail;
export type RelistItemApiArg = {
  itemId: string;
  relisting: Relisting;
};
export type WithdrawItemApiResponse = /** status 200 Successful Response */ ItemDetail;
export type WithdrawItemApiArg = {
  itemId: string;
};
export type GetMatchApiResponse = /** status 200 Successful Response */ MatchResponse;
export type GetMatchApiArg = {
  matchId: string;
};
export type UndoAgreementApiResponse = /** status 200 Successful Response */ MatchResponse;
export type UndoAgreementApiArg = {
  matchId: string;
};
export type AgreeToPricesApiResponse = /** status 200 Successful Response */ MatchResponse;
export type AgreeToPricesApiArg = {
  matchId: string;
  agreement: Agreement;
};
export type CancelTradeApiResponse = /** status 200 Successful Response */ MatchResponse;
export type CancelTradeApiArg = {
  matchId: string;
  cancellation: Cancellation;
};
export type MarkCompletedApiResponse = /** status 200 Successful Response */ MatchResponse;
export type MarkCompletedApiArg = {
  matchId: string;
};
export type ProposeMeetingApiResponse = /** status 200 Successful Response */ MeetingResponse;
export type ProposeMeetingApiArg = {
  matchId: string;
  newMeeting: NewMeeting;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ PageMessageResponse;
export type ListMessagesApiArg = {
  matchId: string;
  afterSequence?: number | null;
  beforeSequence?: number | null;
  limit?: number;
};
export type SendMessageApiResponse = /** status 200 Successful Response */ MessageResponse;
export type SendMessageApiArg = {
  matchId: string;
  newMessage: NewMessage;
};
export type SetPriceApiResponse = /** status 200 Successful Response */ MatchResponse;
export type SetPriceApiArg = {
  matchId: string;
  priceChange: PriceChange;
};
export type GetMatchRatingsApiResponse = /** status 200 Successful Response */ MatchRatings;
export type GetMatchRatingsApiArg = {
  matchId: string;
};
export type RateTradeApiResponse = /** status 200 Successful Response */ MatchRatings;
export type RateTradeApiArg = {
  matchId: string;
  newRating: NewRating;
};
export type MarkReadApiResponse = unknown;
export type MarkReadApiArg = {
  matchId: string;
  readPosition: ReadPosition;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful Response */ Me;
export type UpdateMeApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ListOwnAuctionsApiResponse = /** status 200 Successful Response */ PageOwnAuction;
export type ListOwnAuctionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetOwnAuctionApiResponse = /** status 200 Successful Response */ OwnAuction;
export type GetOwnAuctionApiArg = {
  itemId: string;
};
export type ListAuctionOffersApiResponse =
  /** status 200 Successful Response */ PageTradeRequestResponse;
export type ListAuctionOffersApiArg = {
  itemId: string;
  cursor?: string | null;
  limit?: number;
};
export type ExportMyDataApiResponse = /** status 200 Successful Response */ DataExport;
export type ExportMyDataApiArg = void;
export type GetInboxApiResponse = /** status 200 Successful Response */ Inbox;
export type GetInboxApiArg = void;
export type CountOwnItemsApiResponse = /** status 200 Successful Response */ ItemCounts;
export type CountOwnItemsApiArg = void;
export type ListOwnItemsApiResponse = /** status 200 Successful Response */ PageItemCard;
export type ListOwnItemsApiArg = {
  cursor?: string | null;
  limit?: number;
  state?: ItemState | null;
};
export type CompleteOnboardingApiResponse = /** status 200 Successful Response */ Me;
export type CompleteOnboardingApiArg = {
  onboarding: Onboarding;
};
export type ListSavedItemsApiResponse = /** status 200 Successful Response */ PageSavedItemResponse;
export type ListSavedItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RemoveSavedItemApiResponse = unknown;
export type RemoveSavedItemApiArg = {
  itemId: string;
};
export type AddSavedItemApiResponse = unknown;
export type AddSavedItemApiArg = {
  itemId: string;
};
export type ListSavedSearchesApiResponse =
  /** status 200 Successful Response */ PageSavedSearchResponse;
export type ListSavedSearchesApiArg = void;
export type SaveSearchApiResponse = /** status 200 Successful Response */ SavedSearchResponse;
export type SaveSearchApiArg = {
  newSavedSearch: NewSavedSearch;
};
export type DeleteSavedSearchApiResponse = unknown;
export type DeleteSavedSearchApiArg = {
  searchId: string;
};
export type MarkSearchOpenedApiResponse = unknown;
export type MarkSearchOpenedApiArg = {
  searchId: string;
};
export type ListTradeHistoryApiResponse = /** status 200 Successful Response */ PageMatchResponse;
export type ListTradeHistoryApiArg = {
  cursor?: string | null;
  limit?: number;
  state: 'completed' | 'cancelled';
};
export type ListUpcomingMeetingsApiResponse =
  /** status 200 Successful Response */ PageMatchResponse;
export type ListUpcomingMeetingsApiArg = void;
export type AcknowledgeWarningApiResponse = /** status 200 Successful Response */ Me;
export type AcknowledgeWarningApiArg = {
  warningId: string;
};
export type CheckMeetingPlaceApiResponse = /** status 200 Successful Response */ PlaceCheck;
export type CheckMeetingPlaceApiArg = {
  placeQuery: PlaceQuery;
};
export type AcceptMeetingApiResponse = /** status 200 Successful Response */ MeetingResponse;
export type AcceptMeetingApiArg = {
  meetingId: string;
};
export type CancelMeetingApiResponse = /** status 200 Successful Response */ MeetingResponse;
export type CancelMeetingApiArg = {
  meetingId: string;
};
export type ListAuditEntriesApiResponse =
  /** status 200 Successful Response */ PageAuditEntryResponse;
export type ListAuditEntriesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListBadgeCandidatesApiResponse = /** status 200 Successful Response */ PageUserHistory;
export type ListBadgeCandidatesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type AddCategoryApiResponse = /** status 200 Successful Response */ CategoryResponse;
export type AddCategoryApiArg = {
  categoryForm: CategoryForm;
};
export type UpdateCategoryApiResponse = /** status 200 Successful Response */ CategoryResponse;
export type UpdateCategoryApiArg = {
  categoryId: string;
  categoryForm: CategoryForm;
};
export type ReorderCategoriesApiResponse = unknown;
export type ReorderCategoriesApiArg = {
  categoryOrder: CategoryOrder;
};
export type ListOpenComplaintsApiResponse =
  /** status 200 Successful Response */ PageComplaintSummary;
export type ListOpenComplaintsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetComplaintDetailApiResponse = /** status 200 Successful Response */ ComplaintDetail;
export type GetComplaintDetailApiArg = {
  complaintId: string;
};
export type DismissComplaintApiResponse = unknown;
export type DismissComplaintApiArg = {
  complaintId: string;
};
export type ListComplaintMessagesApiResponse =
  /** status 200 Successful Response */ PageMessageResponse;
export type ListComplaintMessagesApiArg = {
  complaintId: string;
  afterSequence?: number | null;
  beforeSequence?: number | null;
  limit?: number;
};
export type SuspendUserApiResponse = unknown;
export type SuspendUserApiArg = {
  complaintId: string;
  newSanction: NewSanction;
};
export type WarnUserApiResponse = unknown;
export type WarnUserApiArg = {
  complaintId: string;
  newSanction: NewSanction;
};
export type ListReviewItemsApiResponse = /** status 200 Successful Response */ PageReviewItem;
export type ListReviewItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveItemApiResponse = /** status 200 Successful Response */ ItemDetail;
export type ApproveItemApiArg = {
  itemId: string;
  itemApproval: ItemApproval;
};
export type RejectItemApiResponse = /** status 200 Successful Response */ ItemDetail;
export type RejectItemApiArg = {
  itemId: string;
  itemRejection: ItemRejection;
};
export type RemoveRatingCommentApiResponse = unknown;
export type RemoveRatingCommentApiArg = {
  ratingId: string;
};
export type GetModerationSummaryApiResponse =
  /** status 200 Successful Response */ ModerationSummary;
export type GetModerationSummaryApiArg = void;
export type ListSuspendedUsersApiResponse = /** status 200 Successful Response */ PageSuspendedUser;
export type ListSuspendedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RemoveBadgeApiResponse = unknown;
export type RemoveBadgeApiArg = {
  userId: string;
};
export type GrantBadgeApiResponse = unknown;
export type GrantBadgeApiArg = {
  userId: string;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  userId: string;
};
export type GetPhotoApiResponse = /** status 200 Successful Response */ Blob;
export type GetPhotoApiArg = {
  key: string;
  size: PhotoSize;
  expires?: number;
  signature?: string;
};
export type GetSupportContactApiResponse = /** status 200 Successful Response */ SupportContact;
export type GetSupportContactApiArg = void;
export type ListTradeRequestsApiResponse =
  /** status 200 Successful Response */ PageTradeRequestResponse;
export type ListTradeRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
  /** incoming: pending direct requests. sent: requests and offers in any state. */
  direction: RequestDirection;
};
export type SendTradeRequestApiResponse =
  /** status 200 Successful Response */ TradeRequestResponse;
export type SendTradeRequestApiArg = {
  newTradeRequest: NewTradeRequest;
};
export type GetTradeRequestApiResponse = /** status 200 Successful Response */ TradeRequestResponse;
export type GetTradeRequestApiArg = {
  requestId: string;
};
export type AcceptTradeRequestApiResponse = /** status 200 Successful Response */ MatchResponse;
export type AcceptTradeRequestApiArg = {
  requestId: string;
};
export type DeclineTradeRequestApiResponse =
  /** status 200 Successful Response */ TradeRequestResponse;
export type DeclineTradeRequestApiArg = {
  requestId: string;
};
export type WithdrawTradeRequestApiResponse =
  /** status 200 Successful Response */ TradeRequestResponse;
export type WithdrawTradeRequestApiArg = {
  requestId: string;
};
export type GetTraderApiResponse = /** status 200 Successful Response */ TraderProfile;
export type GetTraderApiArg = {
  userId: string;
};
export type ListTraderItemsApiResponse = /** status 200 Successful Response */ PageItemCard;
export type ListTraderItemsApiArg = {
  userId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListTraderRatingsApiResponse = /** status 200 Successful Response */ PageRatingResponse;
export type ListTraderRatingsApiArg = {
  userId: string;
  cursor?: string | null;
  limit?: number;
};
export type DescribeSocketEventsApiResponse = /** status 200 Event payloads */ SocketEvents;
export type DescribeSocketEventsApiArg = void;
export type CodeSent = {
  /** The normalized phone number or e-mail address. */
  identifier: string;
  resendAfterSeconds: number;
};
export type ErrorCode =
  | 'bad_request'
  | 'validation_failed'
  | 'not_found'
  | 'method_not_allowed'
  | 'body_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'unauthenticated'
  | 'forbidden'
  | 'onboarding_required'
  | 'account_suspended'
  | 'email_invalid'
  | 'phone_invalid'
  | 'phone_not_mobile'
  | 'phone_sign_in_unavailable'
  | 'code_invalid'
  | 'code_expired'
  | 'code_resend_too_soon'
  | 'code_delivery_failed'
  | 'identifier_locked'
  | 'display_name_reserved'
  | 'district_unknown'
  | 'photo_too_large'
  | 'photo_too_many_pixels'
  | 'photo_unreadable'
  | 'photo_not_found'
  | 'photo_storage_unavailable'
  | 'category_unavailable'
  | 'item_not_editable'
  | 'item_not_withdrawn'
  | 'item_revision_stale'
  | 'review_limit_reached'
  | 'auction_end_invalid'
  | 'auction_terms_fixed'
  | 'auction_ended'
  | 'item_unavailable'
  | 'own_item'
  | 'band_incompatible'
  | 'category_mismatch'
  | 'request_limit_reached'
  | 'request_duplicate'
  | 'request_reverse_pending'
  | 'request_recently_declined'
  | 'request_not_pending'
  | 'chat_read_only'
  | 'prices_missing'
  | 'price_version_stale'
  | 'prices_locked'
  | 'match_not_locked'
  | 'match_not_completed'
  | 'match_closed'
  | 'meeting_time_passed'
  | 'meeting_not_open'
  | 'already_rated'
  | 'saved_search_limit_reached'
  | 'complaint_duplicate'
  | 'complaint_resolved'
  | 'conflict_of_interest'
  | 'user_not_active'
  | 'user_not_suspended'
  | 'category_name_taken'
  | 'category_list_stale';
export type ErrorResponse = {
  code: ErrorCode;
  /** With status 422: the problem of each invalid field, by its path. */
  fields: {
    [key: string]: string;
  } | null;
  /** Technical English, not for display. */
  message: string;
};
export type Language = 'tr' | 'en';
export type CodeRequest = {
  email?: string | null;
  language?: Language;
  phone?: string | null;
};
export type RefreshTokenBody = {
  refreshToken: string;
};
export type SignInMethods = {
  /** False when the server has no SMS sender. */
  phone: boolean;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type CodeVerification = {
  code: string;
  identifier: string;
};
export type UserSummary = {
  completedTrades: number;
  /** Null for a deleted user. */
  displayName: string | null;
  id: string;
  isDeleted: boolean;
  ratingAverage: number | null;
  ratingCount: number;
  secureTrader: boolean;
};
export type BlockedUser = {
  blockedAt: string;
  user: UserSummary;
};
export type PageBlockedUser = {
  nextCursor: string | null;
  results: BlockedUser[];
};
export type CategoryResponse = {
  active: boolean;
  /** An Ionicons glyph name. */
  icon: string;
  id: string;
  nameEn: string;
  nameTr: string;
  sortOrder: number;
};
export type PageCategoryResponse = {
  nextCursor: string | null;
  results: CategoryResponse[];
};
export type AgreementChanged = {
  agreed: boolean;
  type: 'agreement_changed';
};
export type CompletionMarked = {
  /** True for the second of the two marks. */
  tradeCompleted: boolean;
  type: 'completion_marked';
};
export type MeetingState = 'proposed' | 'accepted' | 'countered' | 'cancelled';
export type MeetingResponse = {
  id: string;
  /** The name suggests a home or an isolated place. */
  isPrivatePlace: boolean;
  lat: number | null;
  lng: number | null;
  matchId: string;
  placeName: string;
  proposerId: string;
  startsAt: string;
  state: MeetingState;
};
export type MeetingChanged = {
  /** The proposal as it was after this change. */
  meeting: MeetingResponse;
  type: 'meeting_changed';
};
export type PriceChanged = {
  previousPrice: number | null;
  price: number;
  type: 'price_changed';
};
export type PricesLocked = {
  priceA: number;
  priceB: number;
  /** priceA minus priceB. */
  priceDifference: number;
  type: 'prices_locked';
  userAId: string;
};
export type CancelReason =
  | 'no_longer_interested'
  | 'no_price_agreement'
  | 'item_not_as_described'
  | 'item_unavailable'
  | 'could_not_meet'
  | 'other';
export type TradeCancelled = {
  reason: CancelReason;
  type: 'trade_cancelled';
};
export type MessageKind = 'text' | 'price' | 'agreed' | 'meeting' | 'system';
export type SafetySignal =
  | 'advance_payment'
  | 'iban'
  | 'shipping'
  | 'external_link'
  | 'verification_code'
  | 'private_location'
  | 'off_platform_contact';
export type MessageResponse = {
  /** Empty unless kind is text. */
  body: string;
  clientMessageId: string | null;
  createdAt: string;
  /** Null when kind is text. */
  data:
    | (
        | ({
            type: 'agreement_changed';
          } & AgreementChanged)
        | ({
            type: 'completion_marked';
          } & CompletionMarked)
        | ({
            type: 'meeting_changed';
          } & MeetingChanged)
        | ({
            type: 'price_changed';
          } & PriceChanged)
        | ({
            type: 'prices_locked';
          } & PricesLocked)
        | ({
            type: 'trade_cancelled';
          } & TradeCancelled)
      )
    | null;
  id: string;
  kind: MessageKind;
  matchId: string;
  /** Null in the sender's copy. */
  safetySignal: SafetySignal | null;
  senderId: string | null;
  sequence: number;
};
export type ItemSummary = {
  band: number;
  categoryId: string;
  id: string;
  /** Null once the owner's account is deleted. */
  thumbnailUrl: string | null;
  title: string;
};
export type MatchSideResponse = {
  agreed: boolean;
  completed: boolean;
  item: ItemSummary;
  price: number | null;
  /** Null until the user first opens the chat. */
  readSequence: number | null;
  user: UserSummary;
};
export type MatchState = 'negotiating' | 'locked' | 'completed' | 'cancelled';
export type MatchResponse = {
  cancelReason: CancelReason | null;
  /** Identifies the match's chat. */
  channelId: string;
  closedAt: string | null;
  createdAt: string;
  id: string;
  lastSequence: number;
  lockedAt: string | null;
  /** The proposed or accepted meeting. */
  meeting: MeetingResponse | null;
  own: MatchSideResponse;
  partner: MatchSideResponse;
  /** The viewer's price minus the partner's: positive means receiving cash. */
  priceDifference: number | null;
  priceVersion: number;
  /** True after a cancellation, block or deletion. */
  readOnly: boolean;
  /** A copy with a lower revision is outdated. */
  revision: number;
  state: MatchState;
};
export type Chat = {
  lastMessage: MessageResponse | null;
  match: MatchResponse;
  unreadCount: number;
};
export type PageChat = {
  nextCursor: string | null;
  results: Chat[];
};
export type City = {
  code: number;
  districts: string[];
  lat: number;
  lng: number;
  name: string;
};
export type PageCity = {
  nextCursor: string | null;
  results: City[];
};
export type ComplaintState = 'open' | 'resolved';
export type ComplaintReceipt = {
  id: string;
  state: ComplaintState;
};
export type ComplaintReason = 'fake' | 'abusive' | 'no_show' | 'scam' | 'other';
export type NewComplaint = {
  itemId?: string | null;
  matchId?: string | null;
  ratingId?: string | null;
  reason: ComplaintReason;
  targetUserId: string;
  text?: string;
  tradeRequestId?: string | null;
};
export type DevicePlatform = 'ios' | 'android';
export type DeviceRegistration = {
  platform: DevicePlatform;
  token: string;
};
export type ItemCondition = 'new' | 'like_new' | 'good' | 'worn';
export type ItemMode = 'direct' | 'auction';
export type ItemState =
  'pending_review' | 'active' | 'rejected' | 'matched' | 'traded' | 'withdrawn';
export type ItemCard = {
  auctionEndsAt: string | null;
  band: number;
  categoryId: string;
  cityCode: number;
  condition: ItemCondition;
  district: string | null;
  id: string;
  mode: ItemMode;
  mutualFit: boolean;
  /** Pending offers on an auction; 0 in direct mode. */
  offerCount: number;
  openToAll: boolean;
  ownerId: string;
  ownerSecureTrader: boolean;
  publishedAt: string | null;
  saved: boolean;
  state: ItemState;
  /** Null once the owner's account is deleted. */
  thumbnailUrl: string | null;
  title: string;
  wantedCategoryIds: string[];
};
export type PageItemCard = {
  nextCursor: string | null;
  results: ItemCard[];
};
export type BandScope = 'compatible' | 'all';
export type PhotoUrls = {
  fullUrl: string;
  key: string;
  thumbnailUrl: string;
};
export type RejectReason =
  | 'prohibited'
  | 'unclear_photos'
  | 'not_own_photos'
  | 'inappropriate'
  | 'contact_details'
  | 'wrong_category'
  | 'wrong_band'
  | 'duplicate'
  | 'other';
export type ItemDetail = {
  auctionEndsAt: string | null;
  band: number;
  categoryId: string;
  cityCode: number;
  condition: ItemCondition;
  createdAt: string;
  description: string;
  district: string | null;
  id: string;
  mode: ItemMode;
  mutualFit: boolean;
  /** The viewer's item that fits. */
  mutualFitItem: ItemSummary | null;
  /** Pending offers on an auction; 0 in direct mode. */
  offerCount: number;
  openToAll: boolean;
  owner: UserSummary;
  ownerId: string;
  ownerSecureTrader: boolean;
  /** In both directions; 0 unless the owner asks. */
  pendingRequestCount: number;
  photoKeys: string[];
  photos: PhotoUrls[];
  publishedAt: string | null;
  rejectNote: string | null;
  rejectReason: RejectReason | null;
  revision: number;
  saved: boolean;
  state: ItemState;
  /** Null once the owner's account is deleted. */
  thumbnailUrl: string | null;
  title: string;
  wantedCategoryIds: string[];
};
export type ItemForm = {
  auctionEndsAt?: string | null;
  band: number;
  categoryId: string;
  condition: ItemCondition;
  description?: string;
  mode: ItemMode;
  openToAll: boolean;
  photoKeys: string[];
  title: string;
  wantedCategoryIds?: string[];
};
export type EditImpact = {
  closedRequestCount: number;
  /** An active item would go back to review. */
  leavesFeed: boolean;
};
export type CloseReason =
  | 'declined_by_owner'
  | 'withdrawn_by_sender'
  | 'expired'
  | 'target_item_matched'
  | 'offered_item_matched'
  | 'item_changed'
  | 'item_unavailable';
export type RequestState = 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'expired';
export type TradeRequestResponse = {
  closeReason: CloseReason | null;
  createdAt: string;
  expiresAt: string;
  /** The sender's city; null unless pending. */
  fromCityCode: number | null;
  fromUser: UserSummary;
  id: string;
  isAuctionOffer: boolean;
  matchId: string | null;
  note: string | null;
  offeredItem: ItemSummary;
  /** Of the note; null for its sender. */
  safetySignal: SafetySignal | null;
  state: RequestState;
  targetItem: ItemSummary;
  toUser: UserSummary;
};
export type OfferOption = {
  item: ItemSummary;
  refusalCode: ErrorCode | null;
};
export type OfferOptions = {
  nextCursor: string | null;
  /** Between the target item and the viewer's items, in both directions. */
  pendingRequests: TradeRequestResponse[];
  results: OfferOption[];
};
export type UploadedPhotos = {
  photoKeys: string[];
};
export type BodyUploadPhotos = {
  files: Blob[];
};
export type Relisting = {
  /** Required for an auction; ignored in direct mode. */
  auctionEndsAt?: string | null;
};
export type Agreement = {
  /** The version that the user saw. */
  priceVersion: number;
};
export type Cancellation = {
  reason: CancelReason;
  withdrawOwnItem?: boolean;
};
export type NewMeeting = {
  lat?: number | null;
  lng?: number | null;
  placeName: string;
  /** In the future, and at most 90 days ahead. */
  startsAt: string;
};
export type PageMessageResponse = {
  nextCursor: string | null;
  results: MessageResponse[];
};
export type NewMessage = {
  body: string;
  clientMessageId: string;
};
export type PriceChange = {
  /** Whole Turkish lira. */
  price: number;
};
export type RatingResponse = {
  /** Null if absent, removed, or `rater` is null. */
  comment: string | null;
  createdAt: string;
  id: string;
  /** Null if hidden from the viewer. */
  rater: UserSummary | null;
  score: number;
  visibleAt: string;
};
export type MatchRatings = {
  canRate: boolean;
  given: RatingResponse | null;
  /** Null until it is public. */
  received: RatingResponse | null;
};
export type NewRating = {
  comment?: string;
  score: number;
};
export type ReadPosition = {
  sequence: number;
};
export type NotificationTopic = 'requests' | 'messages' | 'trades' | 'items' | 'saved_searches';
export type Role = 'trader' | 'moderator';
export type UserStatus = 'active' | 'suspended' | 'deleted';
export type SanctionResponse = {
  createdAt: string;
  id: string;
  note: string | null;
  reason: ComplaintReason;
};
export type Me = {
  cityCode: number | null;
  completedTrades: number;
  createdAt: string;
  /** Null for a deleted user. */
  displayName: string | null;
  district: string | null;
  id: string;
  identifier: string;
  isDeleted: boolean;
  isMinor: boolean;
  isOnboarded: boolean;
  language: Language;
  mutedNotificationTopics: NotificationTopic[];
  ratingAverage: number | null;
  ratingCount: number;
  role: Role;
  secureTrader: boolean;
  status: UserStatus;
  suspension: SanctionResponse | null;
  /** The oldest unacknowledged warning. */
  warning: SanctionResponse | null;
};
export type ProfileUpdate = {
  cityCode?: number | null;
  displayName?: string | null;
  district?: string | null;
  isMinor?: boolean | null;
  language?: Language | null;
  mutedNotificationTopics?: NotificationTopic[] | null;
};
export type OwnAuction = {
  /** The offers expire unless one is chosen by then. */
  choiceEndsAt: string;
  endsAt: string;
  item: ItemCard;
};
export type PageOwnAuction = {
  nextCursor: string | null;
  results: OwnAuction[];
};
export type PageTradeRequestResponse = {
  nextCursor: string | null;
  results: TradeRequestResponse[];
};
export type JsonValue = unknown;
export type DataExport = {
  exportedAt: string;
  profile: Me;
  /** Rows by the kind of record. */
  records: {
    [key: string]: {
      [key: string]: JsonValue;
    }[];
  };
  rulesAcceptedAt: string | null;
};
export type Inbox = {
  /** The user's auctions that have not expired. */
  activeAuctionCount: number;
  /** Pending offers on the user's auctions. */
  auctionOfferCount: number;
  /** Those with offers, earliest end first. */
  auctions: OwnAuction[];
  /** Pending direct requests to the user. */
  requestCount: number;
  /** Pending requests and offers from the user. */
  sentCount: number;
  /** Chats with unread messages, or never opened. */
  unreadChatCount: number;
};
export type ItemCounts = {
  active: number;
  matched: number;
  pendingReview: number;
  rejected: number;
  total: number;
  traded: number;
  withdrawn: number;
};
export type Onboarding = {
  acceptsRules: true;
  cityCode: number;
  displayName: string;
  district?: string | null;
  isMinor: boolean;
  language: Language;
};
export type SavedItemResponse = {
  createdAt: string;
  /** Null if the item or its owner is hidden. */
  item: ItemCard | null;
  itemId: string;
};
export type PageSavedItemResponse = {
  nextCursor: string | null;
  results: SavedItemResponse[];
};
export type SearchFilters = {
  band: number | null;
  categoryId: string | null;
  cityCode: number | null;
  condition: ItemCondition | null;
  district: string | null;
  /** Prefixes of words in the title. */
  query: string | null;
};
export type SavedSearchResponse = {
  filters: SearchFilters;
  id: string;
  /** Items published since the search was opened, at most 100. */
  newItemCount: number;
};
export type PageSavedSearchResponse = {
  nextCursor: string | null;
  results: SavedSearchResponse[];
};
export type NewSavedSearch = {
  band?: number | null;
  categoryId?: string | null;
  cityCode?: number | null;
  condition?: ItemCondition | null;
  district?: string | null;
  /** Prefixes of words in the title. */
  query?: string | null;
};
export type PageMatchResponse = {
  nextCursor: string | null;
  results: MatchResponse[];
};
export type PlaceCheck = {
  isPrivatePlace: boolean;
};
export type PlaceQuery = {
  placeName: string;
};
export type AuditAction =
  | 'item_approved'
  | 'item_rejected'
  | 'complaint_dismissed'
  | 'user_warned'
  | 'user_suspended'
  | 'suspension_lifted'
  | 'badge_granted'
  | 'badge_removed'
  | 'rating_comment_removed'
  | 'category_added'
  | 'category_edited'
  | 'category_activated'
  | 'category_deactivated'
  | 'categories_reordered';
export type AuditEntryResponse = {
  action: AuditAction;
  categoryId: string | null;
  complaintId: string | null;
  createdAt: string;
  id: string;
  itemId: string | null;
  itemTitle: string | null;
  moderator: UserSummary;
  rejectReason: RejectReason | null;
  targetUser: UserSummary | null;
};
export type PageAuditEntryResponse = {
  nextCursor: string | null;
  results: AuditEntryResponse[];
};
export type UserHistory = {
  approvedItemCount: number;
  isSuspended: boolean;
  joinedAt: string;
  openComplaintCount: number;
  rejectedItemCount: number;
  upheldComplaintCount: number;
  user: UserSummary;
};
export type PageUserHistory = {
  nextCursor: string | null;
  results: UserHistory[];
};
export type CategoryForm = {
  active: boolean;
  /** An Ionicons glyph name. */
  icon: string;
  nameEn: string;
  nameTr: string;
};
export type CategoryOrder = {
  /** Every category, including inactive ones. */
  categoryIds: string[];
};
export type ComplaintOutcome = 'dismissed' | 'warned' | 'suspended';
export type ComplaintSubjectKind = 'user' | 'item' | 'match' | 'trade_request' | 'rating';
export type ComplaintSummary = {
  createdAt: string;
  id: string;
  /** True when the reporter is under 18. */
  isPriority: boolean;
  outcome: ComplaintOutcome | null;
  reason: ComplaintReason;
  state: ComplaintState;
  subjectKind: ComplaintSubjectKind;
  target: UserSummary;
  text: string;
};
export type PageComplaintSummary = {
  nextCursor: string | null;
  results: ComplaintSummary[];
};
export type ComplaintStatus = {
  createdAt: string;
  id: string;
  outcome: ComplaintOutcome | null;
  reason: ComplaintReason;
  state: ComplaintState;
};
export type ReportedRating = {
  comment: string | null;
  id: string;
  score: number;
};
export type ComplaintDetail = {
  createdAt: string;
  hasReadableChat: boolean;
  id: string;
  /** True when the reporter is under 18. */
  isPriority: boolean;
  item: ItemDetail | null;
  /** The newest about the target. */
  otherComplaints: ComplaintStatus[];
  outcome: ComplaintOutcome | null;
  rating: ReportedRating | null;
  reason: ComplaintReason;
  /** A copy from the time of the complaint. */
  reportedText: string | null;
  state: ComplaintState;
  subjectKind: ComplaintSubjectKind;
  target: UserSummary;
  targetHistory: UserHistory;
  text: string;
};
export type NewSanction = {
  note?: string | null;
  reason: ComplaintReason;
};
export type DuplicatePhoto = {
  /** Null when the other copy is on no item. */
  otherItemId: string | null;
  photoIndex: number;
};
export type ReviewItem = {
  band: number;
  categoryId: string;
  cityCode: number;
  condition: ItemCondition;
  description: string;
  district: string | null;
  duplicatePhotos: DuplicatePhoto[];
  id: string;
  mode: ItemMode;
  openToAll: boolean;
  owner: UserHistory;
  photos: PhotoUrls[];
  revision: number;
  /** Raised by the title or description. */
  safetySignal: SafetySignal | null;
  submittedAt: string;
  title: string;
  wantedCategoryIds: string[];
};
export type PageReviewItem = {
  nextCursor: string | null;
  results: ReviewItem[];
};
export type ItemApproval = {
  revision: number;
};
export type ItemRejection = {
  note?: string | null;
  reason: RejectReason;
  revision: number;
};
export type Backlog = {
  /** Counting stops at 1000. */
  count: number;
  oldestAt: string | null;
};
export type ModerationSummary = {
  complaints: Backlog;
  items: Backlog;
};
export type SuspendedUser = {
  suspension: SanctionResponse;
  user: UserSummary;
};
export type PageSuspendedUser = {
  nextCursor: string | null;
  results: SuspendedUser[];
};
export type PhotoSize = 'thumbnail' | 'full';
export type SupportContact = {
  email: string;
};
export type RequestDirection = 'incoming' | 'sent';
export type NewTradeRequest = {
  note?: string | null;
  offeredItemId: string;
  targetItemId: string;
};
export type TraderProfile = {
  activeItemCount: number;
  cityCode: number | null;
  completedTrades: number;
  createdAt: string;
  /** Null for a deleted user. */
  displayName: string | null;
  id: string;
  isDeleted: boolean;
  ratingAverage: number | null;
  ratingCount: number;
  /** The number of ratings with each score, 1 to 5. */
  scoreCounts: number[];
  secureTrader: boolean;
};
export type PageRatingResponse = {
  nextCursor: string | null;
  results: RatingResponse[];
};
export type ItemUpdate = {
  id: string;
  previousState: ItemState | null;
  state: ItemState;
  title: string;
};
export type SocketEvents = {
  'item:update': ItemUpdate;
  'match:update': MatchResponse;
  'meeting:update': MeetingResponse;
  'message:new': MessageResponse;
  'request:new': TradeRequestResponse;
  'request:update': TradeRequestResponse;
  'user:update': Me;
};
