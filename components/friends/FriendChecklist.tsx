import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import type { UserSummary } from '../../api/generated';
import { formatError } from '../../formatters/errors';
import { MAX_TAG_COUNT } from '../../model/friends/mates';
import { normalizeHandle } from '../../model/handle';
import { Banner } from '../../primitives/Banner';
import { Icon } from '../../primitives/Icon';
import { Column, Fill } from '../../primitives/layout';
import { SearchField } from '../../primitives/SearchField';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useRefetchOnFocus } from '../../store/friends/useRefetchOnFocus';
import { useTaggableFriends } from '../../store/friends/useTaggableFriends';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../users/Avatar';
import { UserRowsSkeleton } from './UserRow';

const MAX_COUNT_WITHOUT_SEARCH = 6;

interface FriendChecklistProps {
  /** Scrolls with the list, which leaves it room under large text or the keyboard. */
  header: ReactElement;
  selectedIds: string[];
  onToggle: (userId: string) => void;
  /** Tags that the show has besides selectedIds. They count towards the limit. */
  existingTagCount?: number;
  /** Friends who cannot be selected, each with the reason. */
  notesById?: Record<string, string>;
}

/** The taggable friends, for a sheet that is not scrollable itself. */
export function FriendChecklist({
  header,
  selectedIds,
  onToggle,
  existingTagCount = 0,
  notesById = {},
}: FriendChecklistProps): ReactElement {
  const { data, isLoading, error, refetch } = useTaggableFriends();
  const [query, setQuery] = useState('');
  useRefetchOnFocus(refetch);

  const friends = data?.items ?? [];
  const handlePart = normalizeHandle(query);
  const isFull = existingTagCount + selectedIds.length >= MAX_TAG_COUNT;

  function renderEmptyState(): ReactElement {
    if (isLoading) {
      return <UserRowsSkeleton />;
    }
    if (!data) {
      return (
        <Banner
          icon="cloud-alert-outline"
          message={formatError(error)}
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      );
    }
    return (
      <Text color="textSecondary">
        {friends.length === 0
          ? 'No friends here yet. Follow someone from Friends, in the Feed tab, and they’ll be on this list.'
          : 'None of your friends has that handle.'}
      </Text>
    );
  }

  return (
    <>
      <FlatList
        data={friends.filter(({ handle }) => handle.includes(handlePart))}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <Header $gap="md">
            {header}
            {friends.length > MAX_COUNT_WITHOUT_SEARCH && (
              <SearchField
                label="Search your friends"
                value={query}
                onChangeText={setQuery}
              />
            )}
          </Header>
        }
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item }) => (
          <FriendOption
            friend={item}
            isSelected={selectedIds.includes(item.id)}
            canSelect={!isFull}
            note={notesById[item.id]}
            onPress={() => onToggle(item.id)}
          />
        )}
      />
      {isFull && (
        <Banner
          icon="information-outline"
          message={`A show can have up to ${MAX_TAG_COUNT} tags.`}
        />
      )}
    </>
  );
}

interface FriendOptionProps {
  friend: UserSummary;
  isSelected: boolean;
  canSelect: boolean;
  note: string | undefined;
  onPress: () => void;
}

function FriendOption({
  friend,
  isSelected,
  canSelect,
  note,
  onPress,
}: FriendOptionProps): ReactElement {
  return (
    <Option
      role="checkbox"
      aria-checked={isSelected}
      disabled={note !== undefined || !(isSelected || canSelect)}
      onPress={onPress}
    >
      <Avatar user={friend} size={40} />
      <Fill>
        <Text variant="bodyMedium" numberOfLines={1}>
          @{friend.handle}
        </Text>
        {note !== undefined && <Text variant="caption">{note}</Text>}
      </Fill>
      {note === undefined ? (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'textSecondary'}
          size={26}
        />
      ) : (
        <Icon name="check" color="textSecondary" size={26} />
      )}
    </Option>
  );
}

const Header = styled(Column)`
  margin-bottom: ${spacing.sm}px;
`;

const Option = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px 0px;
`;
