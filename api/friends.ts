import {
  generatedApi,
  type FeedPage,
  type SharedShowPage,
  type ShowPage,
  type SuggestionPage,
  type UserPage,
} from './generated';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** null requests the first page. */
export type Cursor = string | null;

export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

const USER_LIST_URLS = {
  following: '/follows',
  followers: '/followers',
  requests: '/follow-requests',
  blocked: '/blocks',
};

export type UserListName = keyof typeof USER_LIST_URLS;

interface UserShowsArg {
  userId: string;
  festivalEditionId?: string;
}

/** The generator writes one-page queries. These read the same routes page after page. */
export const friendsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    feed: build.infiniteQuery<FeedPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/feed',
        params: { cursor: pageParam },
      }),
      providesTags: ['Feed'],
    }),
    userList: build.infiniteQuery<UserPage, UserListName, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: listName, pageParam }) => ({
        url: USER_LIST_URLS[listName],
        params: { cursor: pageParam },
      }),
      providesTags: ['Friends'],
    }),
    userShows: build.infiniteQuery<ShowPage, UserShowsArg, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { userId, festivalEditionId }, pageParam }) => ({
        url: `/users/${encodeURIComponent(userId)}/shows`,
        params: { festivalEditionId, cursor: pageParam },
      }),
      providesTags: ['Friends'],
    }),
    sharedShows: build.infiniteQuery<SharedShowPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/mates/${encodeURIComponent(userId)}/shows`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Mates'],
    }),
    suggestions: build.infiniteQuery<SuggestionPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/suggestions',
        params: { cursor: pageParam },
      }),
      providesTags: ['Mates'],
    }),
  }),
});

export const {
  useFeedInfiniteQuery,
  useUserListInfiniteQuery,
  useUserShowsInfiniteQuery,
  useSharedShowsInfiniteQuery,
  useSuggestionsInfiniteQuery,
} = friendsApi;
