import { useState, type ReactElement } from 'react';
import { HandlePrompt } from '../../components/users/HandlePrompt';
import { normalizeHandle } from '../../model/handle';
import { Button } from '../../primitives/Button';
import { StackHeader } from '../../primitives/headers';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { SearchField } from '../../primitives/SearchField';
import type { StackScreenProps } from '../routeParams';
import { FriendsOverview } from './FriendsOverview';
import { UserSearchResults } from './UserSearchResults';

const MAX_QUERY_LENGTH = 100;

export function FriendsScreen({
  navigation,
}: StackScreenProps<'Friends'>): ReactElement {
  const [query, setQuery] = useState('');
  const handle = normalizeHandle(query);
  return (
    <Screen>
      <StackHeader title="Friends" />
      <ScrollContent keyboardDismissMode="on-drag">
        <SearchField
          label="Search by handle"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
        {handle === '' ? (
          <>
            <HandlePrompt />
            <FriendsOverview />
          </>
        ) : (
          <UserSearchResults handle={handle} />
        )}
      </ScrollContent>
      <Footer>
        <Button
          icon="message-text-outline"
          label="Invite by text"
          onPress={() => navigation.navigate('Invite', {})}
        />
      </Footer>
    </Screen>
  );
}
