import { createAction } from '@reduxjs/toolkit';
import type { Account as User } from '../api/generated';
import type { Session } from '../services/deviceStorage';
import type { DiaryUpdate, StoredDiary } from '../services/diaryStorage';

export const signedIn = createAction<{
  user: User;
  token: string;
  diary: StoredDiary;
}>('session/signedIn');

/** The user signed out, or the server refused the token. */
export const sessionEnded = createAction<Session>('session/ended');

/** Storage has the update, whether the user or a sync made it. */
export const diaryUpdated = createAction<DiaryUpdate>('diary/updated');

/** The user made a change that needs to be sent. */
export const diaryEdited = createAction('diary/edited');

export const syncSucceeded = createAction<{ sentCount: number }>(
  'sync/succeeded',
);
export const syncFailed = createAction('sync/failed');
