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
      createFestival: build.mutation<
        CreateFestivalApiResponse,
        CreateFestivalApiArg
      >({
        query: (queryArg) => ({
          url: `/festivals/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Festivals"],
      }),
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
export type CreateFestivalApiResponse =
  /** status 200 Success */ FestivalEdition;
export type CreateFestivalApiArg = {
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
      [key: string]: any;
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
  /** A path on this server; it needs the bearer token. */
  avatarUrl: string | null;
  email: string;
  status: "active";
  avatarKey: string | null;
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
  avatarUrl: string | null;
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
export type ImportRatingScale = 4 | 5 | 10 | 100;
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
      dayFirst: string;
      monthFirst: string;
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
  useCreateFestivalMutation,
  useShareFestivalMutation,
  useRemoveFestivalMutation,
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
