import { useState, type ReactElement } from 'react';
import { useStartSetlistFmImportMutation } from '../../api/generated';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Button } from '../../primitives/Button';
import { StackHeader } from '../../primitives/headers';
import { Column } from '../../primitives/layout';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import type { StackScreenProps } from '../routeParams';
import { formatImportError } from './importText';

const MAX_USER_NAME_LENGTH = 200;

export function SetlistFmImportScreen({
  navigation,
  route,
}: StackScreenProps<'SetlistFmImport'>): ReactElement {
  const [userName, setUserName] = useState(route.params?.userName ?? '');
  const [startImport] = useStartSetlistFmImportMutation();
  const isEmpty = userName.trim() === '';

  const start = useAsyncAction(async () => {
    if (!isEmpty) {
      const { id } = await startImport({ body: { userName } }).unwrap();
      navigation.replace('ImportDetail', { importId: id });
    }
  });

  return (
    <Screen>
      <StackHeader title="From setlist.fm" />
      <ScrollContent>
        <OfflineBanner message="Importing needs a connection." />
        <Column $gap="xs">
          <Text variant="title" role="heading">
            Who are you on setlist.fm?
          </Text>
          <Text color="textSecondary">
            We’ll fetch every show you marked “I was there”. No password needed.
          </Text>
        </Column>
        <TextField
          label="User name"
          icon="account-outline"
          placeholder="Name or profile link"
          value={userName}
          error={start.error ? formatImportError(start.error) : null}
          maxLength={MAX_USER_NAME_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={text => {
            setUserName(text);
            start.clearError();
          }}
          onSubmitEditing={() => start.run()}
        />
        <Text variant="caption">
          It’s the last part of your profile’s address: setlist.fm/user/yourname
        </Text>
      </ScrollContent>
      <Footer>
        <Button
          variant="filled"
          label="Find my shows"
          isDisabled={isEmpty}
          isLoading={start.isRunning}
          onPress={() => start.run()}
        />
      </Footer>
    </Screen>
  );
}
