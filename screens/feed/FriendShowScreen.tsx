import type { ReactElement } from 'react';
import {
  useGetShowQuery,
  useListShowMatesQuery,
  type Show,
} from '../../api/generated';
import { AttendanceButton } from '../../components/friends/AttendanceButton';
import { MateList } from '../../components/friends/MateList';
import { UserMenu } from '../../components/friends/UserMenu';
import { TicketAndPhoto } from '../../components/photos/TicketAndPhoto';
import { SetlistSongs } from '../../components/setlist/SetlistSongs';
import { MissingShow } from '../../components/states/MissingShow';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { formatElapsedTime } from '../../formatters/elapsedTime';
import { formatNameList } from '../../formatters/names';
import { isNotFound } from '../../model/friends/isNotFound';
import { StackHeader } from '../../primitives/headers';
import { Icon } from '../../primitives/Icon';
import { Row } from '../../primitives/layout';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { removeTagBetween } from '../../store/friends/tags';
import { useRefetchOnFocus } from '../../store/friends/useRefetchOnFocus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session';
import { PersonRow } from '../friends/PersonRow';
import type { StackScreenProps } from '../routeParams';

/** Another user's show, read-only. */
export function FriendShowScreen({
  route,
  navigation,
}: StackScreenProps<'FriendShow'>): ReactElement {
  const { user, ownShowId } = route.params;
  const query = useGetShowQuery({ id: route.params.show.id });
  useRefetchOnFocus(query.refetch);
  const show = query.currentData ?? route.params.show;

  if (isNotFound(query.error)) {
    return (
      <MissingShow
        title="This ticket isn’t available"
        message="It may have been deleted, or is no longer shared with you."
      />
    );
  }
  return (
    <Screen>
      <StackHeader>
        <UserMenu
          user={user}
          showId={show.id}
          onBlocked={() => navigation.popToTop()}
        />
      </StackHeader>
      <ScrollContent>
        <OfflineBanner message="Showing the saved ticket." />
        <TicketAndPhoto show={show} />
        <PersonRow
          user={user}
          subtitle={formatElapsedTime(
            show.publishedAt ?? show.createdAt,
            new Date(),
          )}
        >
          <Icon name="chevron-right" color="textSecondary" />
        </PersonRow>
        {show.review ? (
          <Text variant="quote" selectable>
            “{show.review}”
          </Text>
        ) : null}
        {show.supportingArtists.length > 0 && (
          <Row $gap="md">
            <Icon name="microphone-variant" size={20} color="textSecondary" />
            <Text variant="detail">
              Also saw {formatNameList(show.supportingArtists)}
            </Text>
          </Row>
        )}
        <FriendShowMates show={show} />
        {show.setlistId !== null && (
          <SetlistSongs
            setlistId={show.setlistId}
            setlistUrl={show.setlistUrl}
          />
        )}
      </ScrollContent>
      <Footer>
        <AttendanceButton isProminent show={show} ownShowId={ownShowId} />
      </Footer>
    </Screen>
  );
}

function FriendShowMates({ show }: { show: Show }): ReactElement {
  const dispatch = useAppDispatch();
  const ownUserId = useAppSelector(state => selectUser(state)?.id);
  const { currentData, refetch } = useListShowMatesQuery({ id: show.id });
  useRefetchOnFocus(refetch);
  const mates = currentData?.items ?? [];
  return (
    <MateList
      mates={mates}
      canRemoveTag={({ user }) => user.id === ownUserId}
      onRemoveTag={() => dispatch(removeTagBetween(show.id, show.userId))}
    />
  );
}
