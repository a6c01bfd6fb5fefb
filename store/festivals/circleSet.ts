import uuid from 'react-native-uuid';
import type { FestivalSet } from '../../api/generated';
import {
  buildCircledShow,
  buildUnlistedSet,
  type EditionCalendar,
  type UnlistedSet,
} from '../../model/festivals/circledSets';
import { selectDefaultKind } from '../shows/selectors';
import { createShow } from '../shows/thunks';
import type { AppThunk } from '../types';

export function circleSet(
  calendar: EditionCalendar,
  set: FestivalSet,
): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const kind = selectDefaultKind(getState(), set.artistName);
    await dispatch(createShow(buildCircledShow(calendar, set, kind)));
    platform.haptics.playTap();
  };
}

/** The set reaches the server inside its ticket, so this works offline too. */
export function circleUnlistedSet(
  calendar: EditionCalendar,
  fields: Omit<UnlistedSet, 'id'>,
  isSurprise: boolean,
): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const set = buildUnlistedSet(calendar, { ...fields, id: uuid.v4() });
    const kind = isSurprise
      ? 'surprise'
      : selectDefaultKind(getState(), set.artistName);
    const unlistedSet = { stage: set.stage, startTime: set.startTime };
    await dispatch(
      createShow({ ...buildCircledShow(calendar, set, kind), unlistedSet }),
    );
    platform.haptics.playTap();
  };
}
