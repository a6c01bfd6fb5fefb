import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useGetProfileQuery } from '../../api/generated';
import { toggleUserId } from '../../model/friends/mates';
import { Button } from '../../primitives/Button';
import { Chip } from '../../primitives/Chip';
import { SectionHeader } from '../../primitives/headers';
import { Column, WrappingRow } from '../../primitives/layout';
import { Sheet } from '../../primitives/Sheet';
import { Text } from '../../primitives/Text';
import { useDisclosure } from '../../primitives/useDisclosure';
import { useTaggableFriends } from '../../store/friends/useTaggableFriends';
import { spacing } from '../../theme/tokens';
import { Avatar, type AvatarUser } from '../users/Avatar';
import { FriendChecklist } from './FriendChecklist';

interface TagFriendsFieldProps {
  userIds: string[];
  onChange: (userIds: string[]) => void;
}

export function TagFriendsField({
  userIds,
  onChange,
}: TagFriendsFieldProps): ReactElement {
  const friends = useTaggableFriends();
  const sheet = useDisclosure();
  const toggleTag = (userId: string): void =>
    onChange(toggleUserId(userIds, userId));
  return (
    <Column $gap="xs">
      <SectionHeader title="Who were you with?" />
      <Chips>
        {!friends.isLoading &&
          userIds.map(userId => (
            <TagChip
              key={userId}
              userId={userId}
              friend={friends.data?.items.find(({ id }) => id === userId)}
              onRemove={() => toggleTag(userId)}
            />
          ))}
        <ChipFrame>
          <Chip
            icon="plus"
            color="accent"
            label="Tag friends"
            onPress={sheet.onOpen}
          />
        </ChipFrame>
      </Chips>
      <Sheet {...sheet} isScrollable={false} title="Who were you with?">
        <FriendChecklist
          header={
            <Text color="textSecondary">
              They’ll be asked to add this show to their own archive.
            </Text>
          }
          selectedIds={userIds}
          onToggle={toggleTag}
        />
        <Button variant="filled" label="Done" onPress={sheet.onClose} />
      </Sheet>
    </Column>
  );
}

interface TagChipProps {
  userId: string;
  /** Undefined for a mate who came through an invite, or whose follow has ended. */
  friend: AvatarUser | undefined;
  onRemove: () => void;
}

function TagChip({ userId, friend, onRemove }: TagChipProps): ReactElement {
  const profile = useGetProfileQuery(friend ? skipToken : { userId });
  const user = friend ?? profile.currentData?.user;
  const label = user ? `@${user.handle}` : 'A friend';
  return (
    <ChipFrame>
      <Chip
        label={label}
        accessibilityLabel={`Untag ${label}`}
        leading={user && <Avatar user={user} size={22} />}
        trailingIcon="close"
        onPress={onRemove}
      />
    </ChipFrame>
  );
}

const Chips = styled(WrappingRow)`
  column-gap: ${spacing.sm}px;
`;

const ChipFrame = styled.View`
  max-width: 100%;
`;
