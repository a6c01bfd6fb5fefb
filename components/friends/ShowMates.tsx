import type { ReactElement } from 'react';
import { removeTag } from '../../store/friends/tags';
import { useAppDispatch } from '../../store/hooks';
import { MateList } from './MateList';
import { useShowMates } from './useShowMates';

/** The mates of one of the user's own shows. */
export function ShowMates({ showId }: { showId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const mates = useShowMates(showId);
  return (
    <MateList
      mates={mates}
      canRemoveTag={({ state }) => state !== 'shared'}
      onRemoveTag={mate => dispatch(removeTag(showId, mate))}
    />
  );
}
