import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ClaimedInvite } from '../../api/generated';
import { FollowButton } from '../../components/friends/FollowButton';
import { InviteTicket } from '../../components/invites/InviteTicket';
import { Avatar } from '../../components/users/Avatar';
import { getFriendPrefill } from '../../model/friends/prefill';
import { Button } from '../../primitives/Button';
import { Column, Fill, Panel } from '../../primitives/layout';
import { Footer, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { selectOwnShowId } from '../../store/friends/selectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

export function ClaimResult({
  invite,
}: {
  invite: ClaimedInvite;
}): ReactElement {
  const { inviter, show, showId } = invite;
  const navigation = useNavigation();
  // After a sign-in the diary may still be loading, so the server's answer counts too.
  const ownShowId =
    useAppSelector(state =>
      selectOwnShowId(state, show, { friendShowId: showId }),
    ) ?? invite.ownShowId;

  function openEditor(): void {
    navigation.dispatch(
      StackActions.replace('ShowEditor', {
        prefill: getFriendPrefill(show),
        suggestedShowId: showId,
      }),
    );
  }

  function openOwnShow(): void {
    navigation.dispatch(
      StackActions.replace('ShowDetail', { showId: ownShowId }),
    );
  }

  return (
    <>
      <ScrollContent>
        <Hero $gap="md">
          <InviteTicket show={show} />
          <Column $gap="xs">
            <Text variant="title" role="heading" align="center">
              {ownShowId
                ? 'You were both there'
                : `@${inviter.handle} saved you a ticket`}
            </Text>
            <Text color="textSecondary" align="center">
              {ownShowId
                ? 'This show is already in your archive, and now you’re show mates.'
                : 'Add it now, or later from Friends.'}
            </Text>
          </Column>
        </Hero>
        <InviterPanel $gap="md">
          <Avatar user={inviter} size={44} />
          <InviterLabels>
            <Text variant="button" numberOfLines={1}>
              @{inviter.handle}
            </Text>
            <Text variant="caption">See their shows in your feed</Text>
          </InviterLabels>
          <FollowButton user={inviter} />
        </InviterPanel>
      </ScrollContent>
      <Footer>
        {ownShowId ? (
          <Button
            variant="filled"
            label="Open your ticket"
            onPress={openOwnShow}
          />
        ) : (
          <Button
            variant="filled"
            icon="plus"
            label="Add to my archive"
            onPress={openEditor}
          />
        )}
        <Button
          variant="link"
          label={ownShowId ? 'Done' : 'Later'}
          onPress={() => navigation.goBack()}
        />
      </Footer>
    </>
  );
}

const Hero = styled(Column)`
  flex-grow: 1;
  justify-content: center;
`;

const InviterPanel = styled(Panel)`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: flex-end;
  align-items: center;
  padding: ${spacing.md}px;
`;

/** Below this width the button moves to the next line. */
const InviterLabels = styled(Fill)`
  min-width: 45%;
`;
