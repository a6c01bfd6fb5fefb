import type { ReactElement } from 'react';
import { useDisclosure } from '../../primitives/useDisclosure';
import { removeTag } from '../../store/friends/tags';
import { useAppDispatch } from '../../store/hooks';
import { MatesSheet } from './MatesSheet';
import { MatesSummary } from './MatesSummary';
import { useShowMates } from './useShowMates';

/** The mates of one of the user's own shows. */
export function ShowMates({ showId }: { showId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const mates = useShowMates(showId);
  const sheet = useDisclosure();
  return (
    <>
      <MatesSummary
        users={mates.map(({ user }) => user)}
        onPress={sheet.onOpen}
      />
      <MatesSheet
        {...sheet}
        mates={mates}
        canRemoveTag={({ state }) => state !== 'shared'}
        onRemoveTag={mate => dispatch(removeTag(showId, mate))}
      />
    </>
  );
}
