import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Health",
  "Auth",
  "Pages",
  "Account",
  "Friends",
  "Account deletion",
  "Links",
  "Shows",
  "Media",
  "Feed",
  "Mates",
  "Notifications",
  "Invites",
  "UnreadCount",
  "Push",
  "Reports",
  "SetlistSearch",
  "Setlists",
  "Festivals",
  "FestivalPreviews",
  "TimeZones",
  "ImportPreview",
  "Imports",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      confirmCode: build.mutation<ConfirmCodeApiResponse, ConfirmCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/confirm`,
          method: "POST",
          body: queryArg.confirmation,
        }),
        invalidatesTags: ["Auth"],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Auth"],
      }),
      getConfirmPage: build.query<
        GetConfirmPageApiResponse,
        GetConfirmPageApiArg
      >({
        query: () => ({ url: `/confirm` }),
        providesTags: ["Pages"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["Account"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "PATCH",
          body: queryArg.accountChanges,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Account", "Friends"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["Account deletion"],
      }),
      getOperatorLinks: build.query<
        GetOperatorLinksApiResponse,
        GetOperatorLinksApiArg
      >({
        query: () => ({ url: `/links` }),
        providesTags: ["Links"],
      }),
      getDeletionPage: build.query<
        GetDeletionPageApiResponse,
        GetDeletionPageApiArg
      >({
        query: () => ({ url: `/delete-account` }),
        providesTags: ["Pages"],
      }),
      submitDeletionPage: build.mutation<
        SubmitDeletionPageApiResponse,
        SubmitDeletionPageApiArg
      >({
        query: (queryArg) => ({
          url: `/delete-account`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Pages"],
      }),
      pullShows: build.query<PullShowsApiResponse, PullShowsApiArg>({
        query: (queryArg) => ({
          url: `/shows`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Shows"],
      }),
      getShow: build.query<GetShowApiResponse, GetShowApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Shows"],
      }),
      createShow: build.mutation<CreateShowApiResponse, CreateShowApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.newShow,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Shows"],
      }),
      updateShow: build.mutation<UpdateShowApiResponse, UpdateShowApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.showChanges,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Shows"],
      }),
      deleteShow: build.mutation<DeleteShowApiResponse, DeleteShowApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Shows"],
      }),
      replaceFavorites: build.mutation<
        ReplaceFavoritesApiResponse,
        ReplaceFavoritesApiArg
      >({
        query: (queryArg) => ({
          url: `/favorites`,
          method: "PUT",
          body: queryArg.favoritesChange,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Shows"],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Media"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.key))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ["Media"],
      }),
      searchUsers: build.query<SearchUsersApiResponse, SearchUsersApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          params: {
            handle: queryArg.handle,
          },
        }),
        providesTags: ["Friends"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ["Friends"],
      }),
      listUserShows: build.query<ListUserShowsApiResponse, ListUserShowsApiArg>(
        {
          query: (queryArg) => ({
            url: `/users/${encodeURIComponent(String(queryArg.userId))}/shows`,
            params: {
              cursor: queryArg.cursor,
              festivalEditionId: queryArg.festivalEditionId,
            },
          }),
          providesTags: ["Friends"],
        },
      ),
      listFollowing: build.query<ListFollowingApiResponse, ListFollowingApiArg>(
        {
          query: (queryArg) => ({
            url: `/follows`,
            params: {
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["Friends"],
        },
      ),
      listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>(
        {
          query: (queryArg) => ({
            url: `/followers`,
            params: {
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["Friends"],
        },
      ),
      listFollowRequests: build.query<
        ListFollowRequestsApiResponse,
        ListFollowRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/follow-requests`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Friends"],
      }),
      listFriends: build.query<ListFriendsApiResponse, ListFriendsApiArg>({
        query: () => ({ url: `/friends` }),
        providesTags: ["Friends"],
      }),
      followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
        query: (queryArg) => ({
          url: `/follows/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Friends", "Feed", "Mates", "Notifications"],
      }),
      unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>(
        {
          query: (queryArg) => ({
            url: `/follows/${encodeURIComponent(String(queryArg.userId))}`,
            method: "DELETE",
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Friends", "Feed", "Mates", "Notifications"],
        },
      ),
      approveFollower: build.mutation<
        ApproveFollowerApiResponse,
        ApproveFollowerApiArg
      >({
        query: (queryArg) => ({
          url: `/followers/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Friends", "Feed", "Mates", "Notifications"],
      }),
      removeFollower: build.mutation<
        RemoveFollowerApiResponse,
        RemoveFollowerApiArg
      >({
        query: (queryArg) => ({
          url: `/followers/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Friends", "Feed", "Mates", "Notifications"],
      }),
      listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
        query: (queryArg) => ({
          url: `/feed`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Feed"],
      }),
      listTopMates: build.query<ListTopMatesApiResponse, ListTopMatesApiArg>({
        query: (queryArg) => ({
          url: `/mates`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ["Mates"],
      }),
      listSharedShows: build.query<
        ListSharedShowsApiResponse,
        ListSharedShowsApiArg
      >({
        query: (queryArg) => ({
          url: `/mates/${encodeURIComponent(String(queryArg.userId))}/shows`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Mates"],
      }),
      listShowMates: build.query<ListShowMatesApiResponse, ListShowMatesApiArg>(
        {
          query: (queryArg) => ({
            url: `/shows/${encodeURIComponent(String(queryArg.id))}/mates`,
          }),
          providesTags: ["Mates"],
        },
      ),
      removeShowMate: build.mutation<
        RemoveShowMateApiResponse,
        RemoveShowMateApiArg
      >({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/mates/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Mates", "Notifications"],
      }),
      listSuggestions: build.query<
        ListSuggestionsApiResponse,
        ListSuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/suggestions`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Mates"],
      }),
      dismissSuggestion: build.mutation<
        DismissSuggestionApiResponse,
        DismissSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/suggestions/${encodeURIComponent(String(queryArg.showId))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Mates", "Notifications"],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites`,
            method: "POST",
            body: queryArg.newInvite,
          }),
          invalidatesTags: ["Invites"],
        },
      ),
      getInvite: build.query<GetInviteApiResponse, GetInviteApiArg>({
        query: (queryArg) => ({
          url: `/invites/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ["Invites"],
      }),
      claimInvite: build.mutation<ClaimInviteApiResponse, ClaimInviteApiArg>({
        query: (queryArg) => ({
          url: `/invites/${encodeURIComponent(String(queryArg.token))}/claim`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Mates"],
      }),
      getInvitePage: build.query<GetInvitePageApiResponse, GetInvitePageApiArg>(
        {
          query: (queryArg) => ({
            url: `/invite/${encodeURIComponent(String(queryArg.token))}`,
          }),
          providesTags: ["Pages"],
        },
      ),
      getAppleAppSiteAssociation: build.query<
        GetAppleAppSiteAssociationApiResponse,
        GetAppleAppSiteAssociationApiArg
      >({
        query: () => ({ url: `/.well-known/apple-app-site-association` }),
        providesTags: ["Pages"],
      }),
      getAndroidAssetLinks: build.query<
        GetAndroidAssetLinksApiResponse,
        GetAndroidAssetLinksApiArg
      >({
        query: () => ({ url: `/.well-known/assetlinks.json` }),
        providesTags: ["Pages"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Notifications"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["Notifications", "UnreadCount"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.readRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["UnreadCount"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/push-tokens/${encodeURIComponent(String(queryArg.token))}`,
          method: "PUT",
          body: queryArg.pushRegistration,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Push"],
      }),
      deletePushToken: build.mutation<
        DeletePushTokenApiResponse,
        DeletePushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/push-tokens/${encodeURIComponent(String(queryArg.token))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Push"],
      }),
      listUndeliveredNotifications: build.query<
        ListUndeliveredNotificationsApiResponse,
        ListUndeliveredNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/push-tokens/${encodeURIComponent(String(queryArg.token))}/notifications`,
        }),
        providesTags: ["Push"],
      }),
      acknowledgeNotifications: build.mutation<
        AcknowledgeNotificationsApiResponse,
        AcknowledgeNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/push-tokens/${encodeURIComponent(String(queryArg.token))}/deliveries`,
          method: "POST",
          body: queryArg.deliveryReceipt,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Push"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Friends"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Friends", "Feed", "Mates", "Notifications"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Friends"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.newReport,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Reports"],
        },
      ),
      searchSetlists: build.mutation<
        SearchSetlistsApiResponse,
        SearchSetlistsApiArg
      >({
        query: (queryArg) => ({
          url: `/setlists/search`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["SetlistSearch"],
      }),
      getLineup: build.query<GetLineupApiResponse, GetLineupApiArg>({
        query: (queryArg) => ({
          url: `/setlists/lineup`,
          params: {
            venueName: queryArg.venueName,
            city: queryArg.city,
            date: queryArg.date,
          },
        }),
        providesTags: ["Setlists"],
      }),
      getSetlistSongs: build.query<
        GetSetlistSongsApiResponse,
        GetSetlistSongsApiArg
      >({
        query: (queryArg) => ({
          url: `/setlists/${encodeURIComponent(String(queryArg.id))}/songs`,
        }),
        providesTags: ["Setlists"],
      }),
      listFestivals: build.query<ListFestivalsApiResponse, ListFestivalsApiArg>(
        {
          query: (queryArg) => ({
            url: `/festivals`,
            params: {
              query: queryArg.query,
            },
          }),
          providesTags: ["Festivals"],
        },
      ),
      getFestivalSchedule: build.query<
        GetFestivalScheduleApiResponse,
        GetFestivalScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/festivals/${encodeURIComponent(String(queryArg.id))}/sets`,
        }),
        providesTags: ["Festivals"],
      }),
      addFestivalSets: build.mutation<
        AddFestivalSetsApiResponse,
        AddFestivalSetsApiArg
      >({
        query: (queryArg) => ({
          url: `/festivals/${encodeURIComponent(String(queryArg.id))}/sets`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Festivals"],
      }),
      listFestivalFriends: build.query<
        ListFestivalFriendsApiResponse,
        ListFestivalFriendsApiArg
      >({
        query: (queryArg) => ({
          url: `/festivals/${encodeURIComponent(String(queryArg.id))}/friends`,
        }),
        providesTags: ["Festivals", "Friends"],
      }),
      saveFestival: build.mutation<SaveFestivalApiResponse, SaveFestivalApiArg>(
        {
          query: (queryArg) => ({
            url: `/festivals/${encodeURIComponent(String(queryArg.id))}`,
            method: "PUT",
            body: queryArg.body,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Festivals"],
        },
      ),
      shareFestival: build.mutation<
        ShareFestivalApiResponse,
        ShareFestivalApiArg
      >({
        query: (queryArg) => ({
          url: `/festivals/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Festivals"],
      }),
      removeFestival: build.mutation<
        RemoveFestivalApiResponse,
        RemoveFestivalApiArg
      >({
        query: (queryArg) => ({
          url: `/festivals/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Festivals"],
      }),
      removeFestivalSet: build.mutation<
        RemoveFestivalSetApiResponse,
        RemoveFestivalSetApiArg
      >({
        query: (queryArg) => ({
          url: `/festivals/${encodeURIComponent(String(queryArg.id))}/sets/${encodeURIComponent(String(queryArg.setId))}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Festivals"],
      }),
      previewPastedSchedule: build.mutation<
        PreviewPastedScheduleApiResponse,
        PreviewPastedScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/festival-previews/text`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["FestivalPreviews"],
      }),
      previewScheduleFile: build.mutation<
        PreviewScheduleFileApiResponse,
        PreviewScheduleFileApiArg
      >({
        query: (queryArg) => ({
          url: `/festival-previews/file`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["FestivalPreviews"],
      }),
      previewSetlistLineUp: build.mutation<
        PreviewSetlistLineUpApiResponse,
        PreviewSetlistLineUpApiArg
      >({
        query: (queryArg) => ({
          url: `/festival-previews/setlists`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["FestivalPreviews"],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>(
        {
          query: () => ({ url: `/time-zones` }),
          providesTags: ["TimeZones"],
        },
      ),
      uploadImportFile: build.mutation<
        UploadImportFileApiResponse,
        UploadImportFileApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/preview`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["ImportPreview"],
      }),
      startSetlistFmImport: build.mutation<
        StartSetlistFmImportApiResponse,
        StartSetlistFmImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/setlistfm`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Imports"],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: () => ({ url: `/imports` }),
        providesTags: ["Imports"],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Imports"],
      }),
      discardImport: build.mutation<
        DiscardImportApiResponse,
        DiscardImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Imports"],
      }),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/preview`,
          method: "POST",
          body: queryArg.importOptions,
        }),
        invalidatesTags: ["ImportPreview"],
      }),
      confirmImport: build.mutation<
        ConfirmImportApiResponse,
        ConfirmImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/confirm`,
          method: "POST",
          body: queryArg.importOptions,
        }),
        invalidatesTags: ["Imports"],
      }),
      undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/undo`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Imports"],
      }),
      exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>(
        {
          query: () => ({ url: `/account/export` }),
          providesTags: ["Account"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Success */ {
  isHealthy: boolean;
};
export type GetHealthApiArg = void;
export type SignUpApiResponse = /** status 202 Success */ CodeReceipt;
export type SignUpApiArg = {
  codeRequest: CodeRequest;
};
export type LogInApiResponse = /** status 202 Success */ CodeReceipt;
export type LogInApiArg = {
  codeRequest: CodeRequest;
};
export type ConfirmCodeApiResponse = /** status 200 Success */ Session;
export type ConfirmCodeApiArg = {
  confirmation: Confirmation;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  "Idempotency-Key"?: string;
};
export type GetConfirmPageApiResponse = /** status 200 Success */ string;
export type GetConfirmPageApiArg = void;
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = {
  "Idempotency-Key"?: string;
  accountChanges: AccountChanges;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetOperatorLinksApiResponse =
  /** status 200 Success */ OperatorLinks;
export type GetOperatorLinksApiArg = void;
export type GetDeletionPageApiResponse = /** status 200 Success */ string;
export type GetDeletionPageApiArg = void;
export type SubmitDeletionPageApiResponse = /** status 200 Success */ string;
export type SubmitDeletionPageApiArg = {
  body: {
    email?: string;
    code?: string;
  };
};
export type PullShowsApiResponse = /** status 200 Success */ ShowPull;
export type PullShowsApiArg = {
  /** From the previous pull; omitted or empty for the first. */
  cursor?: string;
};
export type GetShowApiResponse = /** status 200 Success */ Show;
export type GetShowApiArg = {
  id: string;
};
export type CreateShowApiResponse = /** status 201 Success */ Show;
export type CreateShowApiArg = {
  id: string;
  "Idempotency-Key"?: string;
  newShow: NewShow;
};
export type UpdateShowApiResponse = /** status 200 Success */ Show;
export type UpdateShowApiArg = {
  id: string;
  "Idempotency-Key"?: string;
  showChanges: ShowChanges;
};
export type DeleteShowApiResponse = unknown;
export type DeleteShowApiArg = {
  id: string;
  "Idempotency-Key"?: string;
};
export type ReplaceFavoritesApiResponse = /** status 200 Success */ Favorites;
export type ReplaceFavoritesApiArg = {
  "Idempotency-Key"?: string;
  favoritesChange: FavoritesChange;
};
export type UploadPhotoApiResponse = /** status 201 Success */ UploadedPhoto;
export type UploadPhotoApiArg = {
  body: {
    file: Blob;
  };
};
export type GetPhotoApiResponse = /** status 200 Success */ Blob;
export type GetPhotoApiArg = {
  key: string;
  size?: "full" | "thumbnail";
};
export type SearchUsersApiResponse = /** status 200 Success */ UserList;
export type SearchUsersApiArg = {
  /** The start of a handle, with or without "@". */
  handle: string;
};
export type GetProfileApiResponse = /** status 200 Success */ Profile;
export type GetProfileApiArg = {
  userId: string;
};
export type ListUserShowsApiResponse = /** status 200 Success */ ShowPage;
export type ListUserShowsApiArg = {
  userId: string;
  /** nextCursor of the previous page. */
  cursor?: string;
  festivalEditionId?: string;
};
export type ListFollowingApiResponse = /** status 200 Success */ UserPage;
export type ListFollowingApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type ListFollowersApiResponse = /** status 200 Success */ UserPage;
export type ListFollowersApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type ListFollowRequestsApiResponse = /** status 200 Success */ UserPage;
export type ListFollowRequestsApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type ListFriendsApiResponse = /** status 200 Success */ UserList;
export type ListFriendsApiArg = void;
export type FollowUserApiResponse = /** status 200 Success */ UserSummary;
export type FollowUserApiArg = {
  userId: string;
  "Idempotency-Key"?: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  userId: string;
  "Idempotency-Key"?: string;
};
export type ApproveFollowerApiResponse = /** status 200 Success */ UserSummary;
export type ApproveFollowerApiArg = {
  userId: string;
  "Idempotency-Key"?: string;
};
export type RemoveFollowerApiResponse = unknown;
export type RemoveFollowerApiArg = {
  userId: string;
  "Idempotency-Key"?: string;
};
export type ListFeedApiResponse = /** status 200 Success */ FeedPage;
export type ListFeedApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type ListTopMatesApiResponse = /** status 200 Success */ TopMateList;
export type ListTopMatesApiArg = {
  /** Counts only the shows of this year. */
  year?: number;
};
export type ListSharedShowsApiResponse =
  /** status 200 Success */ SharedShowPage;
export type ListSharedShowsApiArg = {
  userId: string;
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type ListShowMatesApiResponse = /** status 200 Success */ ShowMateList;
export type ListShowMatesApiArg = {
  id: string;
};
export type RemoveShowMateApiResponse = unknown;
export type RemoveShowMateApiArg = {
  id: string;
  userId: string;
  "Idempotency-Key"?: string;
};
export type ListSuggestionsApiResponse =
  /** status 200 Success */ SuggestionPage;
export type ListSuggestionsApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type DismissSuggestionApiResponse = unknown;
export type DismissSuggestionApiArg = {
  showId: string;
  "Idempotency-Key"?: string;
};
export type CreateInviteApiResponse = /** status 201 Success */ Invite;
export type CreateInviteApiArg = {
  newInvite: NewInvite;
};
export type GetInviteApiResponse = /** status 200 Success */ InvitePreview;
export type GetInviteApiArg = {
  token: string;
};
export type ClaimInviteApiResponse = /** status 200 Success */ ClaimedInvite;
export type ClaimInviteApiArg = {
  token: string;
  "Idempotency-Key"?: string;
};
export type GetInvitePageApiResponse = /** status 200 Success */ string;
export type GetInvitePageApiArg = {
  token: string;
};
export type GetAppleAppSiteAssociationApiResponse = /** status 200 Success */ {
  [key: string]: unknown;
};
export type GetAppleAppSiteAssociationApiArg = void;
export type GetAndroidAssetLinksApiResponse = /** status 200 Success */ {
  [key: string]: unknown;
}[];
export type GetAndroidAssetLinksApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 Success */ NotificationPage;
export type ListNotificationsApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type GetUnreadCountApiResponse = /** status 200 Success */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  "Idempotency-Key"?: string;
  readRequest: ReadRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  token: string;
  "Idempotency-Key"?: string;
  pushRegistration: PushRegistration;
};
export type DeletePushTokenApiResponse = unknown;
export type DeletePushTokenApiArg = {
  token: string;
  "Idempotency-Key"?: string;
};
export type ListUndeliveredNotificationsApiResponse =
  /** status 200 Success */ UndeliveredNotifications;
export type ListUndeliveredNotificationsApiArg = {
  token: string;
};
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = {
  token: string;
  "Idempotency-Key"?: string;
  deliveryReceipt: DeliveryReceipt;
};
export type ListBlockedUsersApiResponse = /** status 200 Success */ UserPage;
export type ListBlockedUsersApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
  "Idempotency-Key"?: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
  "Idempotency-Key"?: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  "Idempotency-Key"?: string;
  newReport: NewReport;
};
export type SearchSetlistsApiResponse =
  /** status 200 Success */ SetlistSearchResult;
export type SearchSetlistsApiArg = {
  body: {
    text: string;
    /** The interpretations of `text`, most likely first. */
    queries: {
      artistName?: string;
      venueName?: string;
      cityName?: string;
      date?: string;
      year?: number;
      /** Ranks the results of `year`; it does not filter. */
      month?: number;
    }[];
    page?: number;
  };
};
export type GetLineupApiResponse = /** status 200 Success */ Lineup;
export type GetLineupApiArg = {
  venueName: string;
  city?: string;
  date: string;
};
export type GetSetlistSongsApiResponse = /** status 200 Success */ SetlistSongs;
export type GetSetlistSongsApiArg = {
  id: string;
};
export type ListFestivalsApiResponse = /** status 200 Success */ {
  editions: {
    id: string;
    name: string;
    year: number;
    city: string;
    venueName: string;
    timeZone: string;
    startDate: string;
    endDate: string;
    /** When the first festival day starts. */
    startsAt: string;
    /** When the last festival day ends. */
    endsAt: string;
    setCount: number;
    isOwn: boolean;
    isShared: boolean;
    /** Up to three artists that match `query`. */
    matchedArtists: string[];
  }[];
};
export type ListFestivalsApiArg = {
  query?: string;
};
export type GetFestivalScheduleApiResponse =
  /** status 200 Success */ FestivalSchedule;
export type GetFestivalScheduleApiArg = {
  id: string;
};
export type AddFestivalSetsApiResponse = /** status 200 Success */ {
  addedCount: number;
};
export type AddFestivalSetsApiArg = {
  id: string;
  "Idempotency-Key"?: string;
  body: {
    sets: {
      stage: string | null;
      startTime: string | null;
      artistName: string;
      artistMbid: string | null;
      date: string;
      endTime: string | null;
      setlistId: string | null;
      setlistUrl: string | null;
    }[];
  };
};
export type ListFestivalFriendsApiResponse = /** status 200 Success */ {
  friends: FestivalFriend[];
};
export type ListFestivalFriendsApiArg = {
  id: string;
};
export type SaveFestivalApiResponse = /** status 200 Success */ FestivalEdition;
export type SaveFestivalApiArg = {
  id: string;
  "Idempotency-Key"?: string;
  body: {
    name: string;
    city: string;
    venueName: string;
    timeZone: string;
    startDate: string;
    endDate: string;
  };
};
export type ShareFestivalApiResponse =
  /** status 200 Success */ FestivalEdition;
export type ShareFestivalApiArg = {
  id: string;
  "Idempotency-Key"?: string;
  body: {
    isShared: boolean;
  };
};
export type RemoveFestivalApiResponse = unknown;
export type RemoveFestivalApiArg = {
  id: string;
  "Idempotency-Key"?: string;
};
export type RemoveFestivalSetApiResponse = unknown;
export type RemoveFestivalSetApiArg = {
  id: string;
  setId: string;
  "Idempotency-Key"?: string;
};
export type PreviewPastedScheduleApiResponse =
  /** status 200 Success */ FestivalPreview;
export type PreviewPastedScheduleApiArg = {
  body: {
    timeZone?: string;
    /** Applies when the file names no zone. */
    fallbackTimeZone?: string;
    startDate?: string;
    endDate?: string;
    dateKind?: "calendar" | "festival-days";
    dateOrder?: "day-first" | "month-first";
    text: string;
  };
};
export type PreviewScheduleFileApiResponse =
  /** status 200 Success */ FestivalPreview;
export type PreviewScheduleFileApiArg = {
  body: {
    timeZone?: string;
    /** Applies when the file names no zone. */
    fallbackTimeZone?: string;
    startDate?: string;
    endDate?: string;
    dateKind?: "calendar" | "festival-days";
    dateOrder?: "day-first" | "month-first";
    file: Blob;
  };
};
export type PreviewSetlistLineUpApiResponse =
  /** status 200 Success */ FestivalPreview;
export type PreviewSetlistLineUpApiArg = {
  body: {
    name: string;
    city: string;
    venueName: string;
    timeZone: string;
    startDate: string;
    endDate: string;
  };
};
export type ListTimeZonesApiResponse = /** status 200 Success */ {
  timeZones: string[];
};
export type ListTimeZonesApiArg = void;
export type UploadImportFileApiResponse =
  /** status 200 Success */ ImportPreview;
export type UploadImportFileApiArg = {
  body: {
    file: Blob;
  };
};
export type StartSetlistFmImportApiResponse = /** status 202 Success */ Import;
export type StartSetlistFmImportApiArg = {
  "Idempotency-Key"?: string;
  body: {
    /** A setlist.fm user name, or the address of the profile. */
    userName: string;
  };
};
export type ListImportsApiResponse = /** status 200 Success */ {
  imports: Import[];
};
export type ListImportsApiArg = void;
export type GetImportApiResponse = /** status 200 Success */ Import;
export type GetImportApiArg = {
  id: string;
};
export type DiscardImportApiResponse = unknown;
export type DiscardImportApiArg = {
  id: string;
};
export type PreviewImportApiResponse = /** status 200 Success */ ImportPreview;
export type PreviewImportApiArg = {
  id: string;
  importOptions: ImportOptions;
};
export type ConfirmImportApiResponse = /** status 200 Success */ Import;
export type ConfirmImportApiArg = {
  id: string;
  importOptions: ImportOptions;
};
export type UndoImportApiResponse = /** status 200 Success */ ImportUndoResult;
export type UndoImportApiArg = {
  id: string;
  "Idempotency-Key"?: string;
};
export type ExportAccountApiResponse = /** status 200 Success */ Blob;
export type ExportAccountApiArg = void;
export type ErrorResponse = {
  error: {
    /** Stable and snake_case. */
    code: string;
    /** Technical English, not for display. */
    message: string;
    details?: {
      [key: string]: unknown;
    };
  };
};
export type CodeReceipt = {
  resendAfterSeconds: number;
};
export type CodeRequest = {
  email: string;
};
export type Account = {
  id: string;
  handle: string;
  avatarKey: string | null;
  /** A path on this server; it needs the bearer token. */
  avatarUrl: string | null;
  email: string;
  status: "active";
  hasChosenHandle: boolean;
  requiresFollowApproval: boolean;
  createdAt: string;
};
export type Session = {
  token: string;
  user: Account;
};
export type Confirmation = {
  email: string;
  code: string;
};
export type AccountChanges = {
  /** Sending the current handle keeps it and sets hasChosenHandle. */
  handle?: string;
  /** A photoKey from POST /media. */
  avatarKey?: string | null;
  requiresFollowApproval?: boolean;
};
export type OperatorLinks = {
  privacyUrl: string | null;
  termsUrl: string | null;
  contactUrl: string | null;
};
export type DatePrecision = "day" | "month" | "year";
export type ShowFestival = {
  name: string;
  year: number;
  city: string;
  startDate: string;
  endDate: string;
  stage: string | null;
  /** The set's start, or the end of its day when it has no time. */
  upcomingUntil: string;
};
export type ShowKind = "first" | "repeat" | "surprise";
export type ShowVisibility = "followers" | "private";
export type MatchState = "matched" | "unmatched";
export type Show = {
  id: string;
  userId: string;
  artistName: string;
  artistMbid: string | null;
  venueName: string;
  city: string;
  date: string;
  datePrecision: DatePrecision;
  setlistId: string | null;
  setlistUrl: string | null;
  festivalEditionId: string | null;
  festivalSetId: string | null;
  designSeed: number;
  festival: ShowFestival | null;
  supportingArtists: string[];
  stars: number | null;
  review: string | null;
  kind: ShowKind;
  photoKey: string | null;
  visibility: ShowVisibility;
  /** Empty in the shows of other users. */
  taggedUserIds: string[];
  matchState: MatchState;
  publishedAt: string | null;
  createdAt: string;
  updatedAt: string;
};
export type Favorites = {
  showIds: (string | null)[];
  updatedAt: string;
};
export type ShowPull = {
  shows: Show[];
  deletedIds: string[];
  cursor: string;
  hasMore: boolean;
  /** Null when unchanged. */
  favorites: Favorites | null;
};
export type NewShow = {
  artistName: string;
  artistMbid?: string | null;
  venueName: string;
  city: string;
  date: string;
  datePrecision?: DatePrecision;
  setlistId?: string | null;
  setlistUrl?: string | null;
  festivalEditionId?: string | null;
  festivalSetId?: string | null;
  supportingArtists?: string[];
  stars?: number | null;
  review?: string | null;
  kind: ShowKind;
  photoKey?: string | null;
  visibility?: ShowVisibility;
  /** Empty in the shows of other users. */
  taggedUserIds?: string[];
  designSeed: number;
  unlistedSet?: {
    stage: string | null;
    startTime: string | null;
  };
  /** The friend's show, when this one accepts its suggestion. */
  suggestedShowId?: string | null;
  updatedAt: string;
};
export type ShowChanges = {
  artistName?: string;
  artistMbid?: string | null;
  venueName?: string;
  city?: string;
  date?: string;
  datePrecision?: DatePrecision;
  setlistId?: string | null;
  setlistUrl?: string | null;
  festivalEditionId?: string | null;
  festivalSetId?: string | null;
  supportingArtists?: string[];
  stars?: number | null;
  review?: string | null;
  kind?: ShowKind;
  photoKey?: string | null;
  visibility?: ShowVisibility;
  /** Empty in the shows of other users. */
  taggedUserIds?: string[];
  updatedAt: string;
  /** The server's updatedAt of the version that was edited. */
  baseUpdatedAt?: string | null;
};
export type FavoritesChange = {
  showIds: (string | null)[];
  updatedAt: string;
  /** The server's updatedAt of the version that was edited. */
  baseUpdatedAt?: string | null;
};
export type UploadedPhoto = {
  photoKey: string;
};
export type FollowState = "none" | "requested" | "accepted";
export type UserSummary = {
  id: string;
  handle: string;
  avatarKey: string | null;
  /** A path on this server; it needs the bearer token. */
  avatarUrl: string | null;
  /** The caller's follow of this user. */
  outgoingFollow: FollowState;
  /** This user's follow of the caller. */
  incomingFollow: FollowState;
};
export type UserList = {
  items: UserSummary[];
};
export type Profile = {
  user: UserSummary;
  /** When false, showCount is 0 and the favorites are empty. */
  canViewShows: boolean;
  showCount: number;
  sharedShowCount: number;
  followerCount: number;
  followingCount: number;
  /** In slot order, without empty slots. */
  favorites: Show[];
};
export type ShowPage = {
  items: Show[];
  nextCursor: string | null;
};
export type UserPage = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type FeedItem = {
  user: UserSummary;
  /** For a festival, its most recently published set. */
  show: Show;
  /** The caller's ticket to the same event. */
  ownShowId: string | null;
  /** Set when the item is a festival; listUserShows reads the sets. */
  festivalSets: {
    count: number;
    /** Up to five, best rated first. */
    artistNames: string[];
  } | null;
};
export type FeedPage = {
  items: FeedItem[];
  nextCursor: string | null;
};
export type TopMate = {
  user: UserSummary;
  showCount: number;
  latestDate: string;
};
export type TopMateList = {
  items: TopMate[];
};
export type ShowPreview = {
  artistName: string;
  artistMbid: string | null;
  venueName: string;
  city: string;
  date: string;
  datePrecision: DatePrecision;
  setlistId: string | null;
  setlistUrl: string | null;
  festivalEditionId: string | null;
  festivalSetId: string | null;
  designSeed: number;
  festival: ShowFestival | null;
};
export type SharedShow = {
  showId: string;
  /** False for the mate's show, when the caller has claimed its invite and not logged it. */
  isOwn: boolean;
  show: ShowPreview;
};
export type SharedShowPage = {
  items: SharedShow[];
  nextCursor: string | null;
};
export type ShowMate = {
  user: UserSummary;
  /** "shared": both have the show, without a tag. A dismissal changes no state. */
  state: "suggested" | "accepted" | "shared";
};
export type ShowMateList = {
  items: ShowMate[];
};
export type Suggestion = {
  /** The sender's show; pass it as suggestedShowId when saving. */
  showId: string;
  sender: UserSummary;
  /** "accepted" comes from a claimed invite. */
  state: "suggested" | "accepted";
  show: ShowPreview;
  createdAt: string;
};
export type SuggestionPage = {
  items: Suggestion[];
  nextCursor: string | null;
};
export type Invite = {
  token: string;
  url: string;
  expiresAt: string;
};
export type NewInvite = {
  showId: string;
};
export type InvitePreview = {
  inviterHandle: string;
  show: ShowPreview;
};
export type ClaimedInvite = {
  inviter: UserSummary;
  /** The inviter's show; pass it as suggestedShowId when saving. */
  showId: string;
  show: ShowPreview;
  /** Set when the caller has already logged the show. */
  ownShowId: string | null;
};
export type NotificationType =
  "shared_show" | "suggestion" | "invite_claimed" | "new_follower";
export type Notification = {
  id: string;
  type: NotificationType;
  /** shared_show and invite_claimed: the caller's show. suggestion: the sender's show. new_follower: the follower. */
  refId: string;
  read: boolean;
  createdAt: string;
  /** A new_follower whose incomingFollow is "requested" waits for approval. */
  actor: UserSummary;
  show: ShowPreview | null;
  /** Set when this one stands for all of its type from one festival or import. */
  group: {
    id: string;
    showCount: number;
    actorCount: number;
  } | null;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type ReadRequest = {
  /** Omit to mark all. */
  ids?: string[];
};
export type PushRegistration = {
  platform: string;
};
export type UndeliveredNotifications = {
  unreadCount: number;
  items: Notification[];
};
export type DeliveryReceipt = {
  ids: string[];
};
export type ReportReason =
  "spam" | "harassment" | "inappropriate" | "impersonation" | "other";
export type NewReport = {
  userId: string;
  /** One of that user's shows. */
  showId?: string | null;
  reason: ReportReason;
  comment?: string | null;
};
export type SetlistCandidate = {
  setlistId: string;
  setlistUrl: string;
  artistName: string;
  artistMbid: string;
  venueName: string;
  city: string;
  region: string;
  date: string;
  tourName: string | null;
  info: string | null;
};
export type SetlistSearchResult = {
  candidates: SetlistCandidate[];
  hasMore: boolean;
  /** The query that the first candidate fits best. */
  queryIndex: number;
  /** True when no candidate fits all of a query. */
  isApproximate: boolean;
};
export type Lineup = {
  artistNames: string[];
};
export type Song = {
  /** Empty for an unidentified song. */
  name: string;
  coverArtistName: string | null;
  guestArtistName: string | null;
  info: string | null;
  isTape: boolean;
};
export type SongSet = {
  name: string | null;
  encore: number | null;
  songs: Song[];
};
export type SetlistSongs = {
  setlistUrl: string;
  sets: SongSet[];
};
export type FestivalEdition = {
  id: string;
  name: string;
  year: number;
  city: string;
  venueName: string;
  timeZone: string;
  startDate: string;
  endDate: string;
  /** When the first festival day starts. */
  startsAt: string;
  /** When the last festival day ends. */
  endsAt: string;
  setCount: number;
  isOwn: boolean;
  isShared: boolean;
};
export type FestivalDay = {
  date: string;
  endsAt: string;
};
export type FestivalSet = {
  id: string;
  editionId: string;
  artistName: string;
  artistMbid: string | null;
  stage: string | null;
  /** The festival day. */
  date: string;
  /** The number of the festival day, from 1. */
  day: number;
  startsAt: string | null;
  endsAt: string | null;
  startTime: string | null;
  endTime: string | null;
  setlistId: string | null;
  setlistUrl: string | null;
  isCancelled: boolean;
};
export type FestivalSchedule = {
  edition: FestivalEdition;
  days: FestivalDay[];
  sets: FestivalSet[];
};
export type FestivalFriend = {
  id: string;
  handle: string;
  avatarKey: string | null;
  setIds: string[];
};
export type FestivalSetDraft = {
  stage: string | null;
  startTime: string | null;
  artistName: string;
  artistMbid: string | null;
  date: string;
  endTime: string | null;
  setlistId: string | null;
  setlistUrl: string | null;
};
export type FestivalPreview = {
  name: string | null;
  timeZone: string;
  startDate: string;
  endDate: string;
  sets: FestivalSetDraft[];
  /** Sets without a day, which are listed on the first day. */
  undatedSetCount: number;
  skippedRows: {
    line: number;
    reason:
      | "missing_artist"
      | "missing_date"
      | "invalid_date"
      | "invalid_time"
      | "outside_dates"
      | "name_too_long"
      | "duplicate"
      | "cancelled"
      | "recurring";
    text: string;
  }[];
};
export type ImportPreviewShow = {
  lineNumber: number | null;
  artistName: string;
  supportingArtists: string[];
  venueName: string;
  city: string;
  date: string;
  datePrecision: DatePrecision;
  setlistId: string | null;
  stars: number | null;
  review: string | null;
  kind: ShowKind;
  designSeed: number;
};
export type ImportSkippedRow = {
  lineNumber: number | null;
  /** The artist, venue and date as the source has them. */
  summary: string;
  /** The cell that caused the report. */
  value: string | null;
  reason:
    | "missing_artist"
    | "missing_date"
    | "missing_year"
    | "invalid_date"
    | "future_date"
    | "not_attended"
    | "name_too_long"
    | "invalid_value"
    | "repeated_row"
    | "already_logged";
};
export type ImportWarning = {
  lineNumber: number | null;
  /** The artist, venue and date as the source has them. */
  summary: string;
  /** The cell that caused the report. */
  value: string | null;
  reason:
    | "review_truncated"
    | "invalid_rating"
    | "supporting_artists_truncated"
    | "date_order_differs"
    | "photo_missing"
    | "festival_missing";
};
export type ImportColumnField =
  | "artist"
  | "supportingArtists"
  | "date"
  | "year"
  | "month"
  | "day"
  | "venue"
  | "city"
  | "festival"
  | "rating"
  | "review"
  | "status"
  | "setlist";
export type ImportColumn = {
  index: number;
  header: string;
  sample: string;
  field: ImportColumnField | null;
};
export type ImportDateOrder = "day_first" | "month_first" | "year_first";
export type ImportRatingScale = 4 | 5 | 10 | 20 | 100;
export type ImportPreview = {
  importId: string;
  name: string;
  format: "table" | "concert_archives" | "houselights" | "setlistfm";
  shows: ImportPreviewShow[];
  skippedRows: ImportSkippedRow[];
  /** Shows that are imported with a change. */
  warnings: ImportWarning[];
  sheets: {
    names: string[];
    index: number;
  } | null;
  columns: ImportColumn[];
  /** Null when no date reads both ways. */
  dateOrder: {
    /** While null, confirming requires the option dateOrder. */
    order: ImportDateOrder | null;
    example: {
      text: string;
      readings: {
        order: ImportDateOrder;
        date: string;
      }[];
    };
  } | null;
  rating: {
    scale: ImportRatingScale;
    mappings: {
      stars: number;
      lowest: string;
      highest: string;
    }[];
  } | null;
  /** The acts that groupsByNight makes supporting artists. */
  groupableActCount: number;
  photoCount: number;
  /** Null for an export, which has each show's own. */
  defaultVisibility: ShowVisibility | null;
};
export type Import = {
  id: string;
  source: "file" | "setlistfm";
  /** The file name or the setlist.fm user name. */
  name: string;
  state: "fetching" | "draft" | "saving" | "completed" | "undone" | "failed";
  /** Setlists while fetching, photos while saving. */
  processedCount: number;
  totalCount: number | null;
  /** Set while the fetch waits for setlist.fm. */
  resumesAt: string | null;
  failureCode: string | null;
  importedCount: number;
  skippedCount: number;
  /** Shows that the undo left, because they were edited, pinned or tagged. */
  keptCount: number;
  createdAt: string;
};
export type ImportOptions = {
  sheetIndex?: number;
  /** Replaces the detected columns. A column that is not listed is not imported. */
  columns?: {
    index: number;
    field: ImportColumnField;
  }[];
  dateOrder?: ImportDateOrder;
  ratingScale?: ImportRatingScale;
  /** Makes the acts of one venue and day one show. */
  groupsByNight?: boolean;
  /** Defaults to the preview's defaultVisibility. */
  visibility?: ShowVisibility;
};
export type ImportUndoResult = {
  deletedCount: number;
  keptShows: {
    id: string;
    artistName: string;
    date: string;
    datePrecision: DatePrecision;
    reason: "edited" | "pinned" | "tagged";
  }[];
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSignUpMutation,
  useLogInMutation,
  useConfirmCodeMutation,
  useLogOutMutation,
  useGetConfirmPageQuery,
  useLazyGetConfirmPageQuery,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useGetOperatorLinksQuery,
  useLazyGetOperatorLinksQuery,
  useGetDeletionPageQuery,
  useLazyGetDeletionPageQuery,
  useSubmitDeletionPageMutation,
  usePullShowsQuery,
  useLazyPullShowsQuery,
  useGetShowQuery,
  useLazyGetShowQuery,
  useCreateShowMutation,
  useUpdateShowMutation,
  useDeleteShowMutation,
  useReplaceFavoritesMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useSearchUsersQuery,
  useLazySearchUsersQuery,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useListUserShowsQuery,
  useLazyListUserShowsQuery,
  useListFollowingQuery,
  useLazyListFollowingQuery,
  useListFollowersQuery,
  useLazyListFollowersQuery,
  useListFollowRequestsQuery,
  useLazyListFollowRequestsQuery,
  useListFriendsQuery,
  useLazyListFriendsQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useApproveFollowerMutation,
  useRemoveFollowerMutation,
  useListFeedQuery,
  useLazyListFeedQuery,
  useListTopMatesQuery,
  useLazyListTopMatesQuery,
  useListSharedShowsQuery,
  useLazyListSharedShowsQuery,
  useListShowMatesQuery,
  useLazyListShowMatesQuery,
  useRemoveShowMateMutation,
  useListSuggestionsQuery,
  useLazyListSuggestionsQuery,
  useDismissSuggestionMutation,
  useCreateInviteMutation,
  useGetInviteQuery,
  useLazyGetInviteQuery,
  useClaimInviteMutation,
  useGetInvitePageQuery,
  useLazyGetInvitePageQuery,
  useGetAppleAppSiteAssociationQuery,
  useLazyGetAppleAppSiteAssociationQuery,
  useGetAndroidAssetLinksQuery,
  useLazyGetAndroidAssetLinksQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadCountQuery,
  useLazyGetUnreadCountQuery,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
  useDeletePushTokenMutation,
  useListUndeliveredNotificationsQuery,
  useLazyListUndeliveredNotificationsQuery,
  useAcknowledgeNotificationsMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateReportMutation,
  useSearchSetlistsMutation,
  useGetLineupQuery,
  useLazyGetLineupQuery,
  useGetSetlistSongsQuery,
  useLazyGetSetlistSongsQuery,
  useListFestivalsQuery,
  useLazyListFestivalsQuery,
  useGetFestivalScheduleQuery,
  useLazyGetFestivalScheduleQuery,
  useAddFestivalSetsMutation,
  useListFestivalFriendsQuery,
  useLazyListFestivalFriendsQuery,
  useSaveFestivalMutation,
  useShareFestivalMutation,
  useRemoveFestivalMutation,
  useRemoveFestivalSetMutation,
  usePreviewPastedScheduleMutation,
  usePreviewScheduleFileMutation,
  usePreviewSetlistLineUpMutation,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
  useUploadImportFileMutation,
  useStartSetlistFmImportMutation,
  useListImportsQuery,
  useLazyListImportsQuery,
  useGetImportQuery,
  useLazyGetImportQuery,
  useDiscardImportMutation,
  usePreviewImportMutation,
  useConfirmImportMutation,
  useUndoImportMutation,
  useExportAccountQuery,
  useLazyExportAccountQuery,
} = injectedRtkApi;
