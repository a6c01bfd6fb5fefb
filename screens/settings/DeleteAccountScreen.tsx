import { useRef, useState, type ReactElement } from 'react';
import type { ScrollViewInstance, TextInputInstance } from 'react-native';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { formatCount } from '../../formatters/counts';
import { formatError } from '../../formatters/errors';
import { normalizeName } from '../../model/names';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { StackHeader } from '../../primitives/headers';
import { Icon, type IconName } from '../../primitives/Icon';
import { Column, Panel, Row } from '../../primitives/layout';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount } from '../../store/profile';
import { selectShows } from '../../store/shows/selectors';
import type { StackScreenProps } from '../routeParams';

const CONFIRMATION_PHRASE = 'delete my account';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showCount = useAppSelector(state => selectShows(state).length);
  const [phrase, setPhrase] = useState('');
  const scrollRef = useRef<ScrollViewInstance>(null);
  const inputRef = useRef<TextInputInstance>(null);
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteAccount());
    showToast('Your account has been deleted.');
  });

  // The keyboard shrinks the scrolling content, and the field is at its end.
  function revealField(): void {
    if (inputRef.current?.isFocused()) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen>
      <StackHeader title="Delete account" />
      <ScrollContent ref={scrollRef} onLayout={revealField}>
        <OfflineBanner message="Deleting your account needs a connection." />
        <Column $gap="md">
          <Text variant="title" role="heading">
            This can’t be undone
          </Text>
          {showCount > 0 && (
            <Consequence
              icon="ticket-outline"
              text={`Your ${formatCount(showCount, 'ticket')}, with every rating, review and photo`}
            />
          )}
          <Consequence
            icon="account-multiple-outline"
            text="Your follows, tags, favorites and invites"
          />
          <Consequence
            icon="at"
            text="Your handle, profile photo and email address"
          />
          <Text variant="detail" color="textSecondary">
            All of it is erased from Houselights and from this phone. Friends
            keep their own tickets.
          </Text>
        </Column>
        {showCount > 0 && (
          <Panel $gap="md">
            <Text variant="detail">
              Want to keep your memories? An export can be imported into a new
              account later.
            </Text>
            <Button
              icon="tray-arrow-up"
              label="Export my diary first"
              onPress={() => navigation.navigate('Export')}
            />
          </Panel>
        )}
        <TextField
          ref={inputRef}
          label={`Type “${CONFIRMATION_PHRASE}”`}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={phrase}
          onChangeText={setPhrase}
        />
      </ScrollContent>
      <Footer>
        {deletion.error ? (
          <ErrorMessage message={formatError(deletion.error)} />
        ) : null}
        <Button
          variant="danger"
          label="Delete my account"
          isDisabled={normalizeName(phrase) !== CONFIRMATION_PHRASE}
          isLoading={deletion.isRunning}
          onPress={() => deletion.run()}
        />
      </Footer>
    </Screen>
  );
}

function Consequence({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Row $gap="md">
      <Icon name={icon} color="danger" />
      <Text>{text}</Text>
    </Row>
  );
}
