import { generatedApi } from '../../api/generated';
import { deleteShow } from '../shows/thunks';
import type { AppThunk } from '../types';
import { selectEditionTickets } from './selectors';

/** The server deletes the tickets that it has; the phone may hold more that are not sent yet. */
export function removeEdition(id: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      generatedApi.endpoints.removeFestival.initiate({ id }),
    ).unwrap();
    for (const ticket of selectEditionTickets(getState(), id)) {
      await dispatch(deleteShow(ticket.id));
    }
  };
}
