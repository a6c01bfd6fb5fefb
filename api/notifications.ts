import { CURSOR_PAGING, type Cursor } from './friends';
import { generatedApi, type NotificationPage } from './generated';

const notificationsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    notificationList: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam },
      }),
      // Each item has its actor's follow state.
      providesTags: ['Notifications', 'Friends'],
      // Opening the list marks it as read, so a cached page would be out of date.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useNotificationListInfiniteQuery } = notificationsApi;
