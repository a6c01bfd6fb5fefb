import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DeleteShowSheet } from '../../components/archive/DeleteShowSheet';
import { useLastKnownShow } from '../../components/archive/useLastKnownShow';
import { PinTile } from '../../components/favorites/PinTile';
import { ShowMates } from '../../components/friends/ShowMates';
import { SuggestTile } from '../../components/friends/SuggestTile';
import { TicketAndPhoto } from '../../components/photos/TicketAndPhoto';
import { SetlistSongs } from '../../components/setlist/SetlistSongs';
import { MissingShow } from '../../components/states/MissingShow';
import { isUpcoming, type DiaryShow } from '../../model/show';
import { ActionTile } from '../../primitives/ActionTile';
import { SectionHeader, StackHeader } from '../../primitives/headers';
import { IconButton } from '../../primitives/IconButton';
import { Column, Row } from '../../primitives/layout';
import { ListRow } from '../../primitives/ListRow';
import { MenuSheet } from '../../primitives/MenuSheet';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { useDisclosure } from '../../primitives/useDisclosure';
import type { StackScreenProps } from '../routeParams';
import { ShowFacts } from './ShowFacts';
import { SyncNotice } from './SyncNotice';

export function ShowDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ShowDetail'>): ReactElement {
  const { showId } = route.params;
  const { show, isDeleted } = useLastKnownShow(showId);
  const menu = useDisclosure();
  const deleteSheet = useDisclosure();

  if (!show || (isDeleted && !deleteSheet.isOpen && navigation.isFocused())) {
    return <MissingShow />;
  }
  const openEditor = (): void => navigation.navigate('ShowEditor', { showId });

  return (
    <Screen>
      <StackHeader>
        <IconButton icon="dots-horizontal" label="More" onPress={menu.onOpen} />
      </StackHeader>
      <ScrollContent>
        <SyncNotice show={show} />
        <TicketAndPhoto show={show} />
        <Row $gap="sm">
          <ActionTile icon="pencil-outline" label="Edit" onPress={openEditor} />
          <ActionTile
            icon="export-variant"
            label="Share"
            onPress={() =>
              navigation.navigate('ShareImage', { kind: 'show', showId })
            }
          />
          <SuggestTile showId={showId} />
          <PinTile showId={showId} />
        </Row>
        {show.review ? (
          <Text variant="quote" selectable>
            “{show.review}”
          </Text>
        ) : null}
        <ShowFacts show={show} />
        <ShowMates showId={showId} />
        <Setlist show={show} />
      </ScrollContent>
      <MenuSheet
        {...menu}
        title={show.artistName}
        actions={[
          { title: 'Edit show', icon: 'pencil-outline', onPress: openEditor },
          {
            title: 'Delete show',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.onOpen,
          },
        ]}
      />
      <DeleteShowSheet
        {...deleteSheet}
        show={show}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}

function Setlist({ show }: { show: DiaryShow }): ReactElement | null {
  const navigation = useNavigation();
  if (show.setlistId !== null) {
    return (
      <SetlistSongs setlistId={show.setlistId} setlistUrl={show.setlistUrl} />
    );
  }
  return isUpcoming(show, new Date()) ? null : (
    <Column>
      <SectionHeader title="Setlist · Unmatched" />
      <ListRow
        icon="playlist-music-outline"
        title="Find a match"
        subtitle="Link this show to setlist.fm to see its songs."
        hasDivider={false}
        onPress={() => navigation.navigate('FindMatch', { showId: show.id })}
      />
    </Column>
  );
}
