import type { DiaryShow } from '../../model/show';
import { SessionEndedError } from '../../store/account';
import { ShowNotFoundError } from '../../store/shows/errors';
import {
  createShow,
  deleteShow,
  setFavorites,
  updateShow,
  type UpdateShowInput,
} from '../../store/shows/thunks';
import { buildNewShow } from '../../test/support/buildShow';
import type { Random } from '../../test/support/createRandom';
import { TRACKED_FIELDS, type EditLog, type TrackedField } from './EditLog';
import { AppKilledError, type SimulatedPhone } from './SimulatedPhone';

export interface OperationContext {
  phone: SimulatedPhone;
  random: Random;
  log: EditLog;
  /** Text that no other operation writes. */
  uniqueText: string;
}

// Edits go to a few recent shows, so that phones often change the same field.
const EDITED_SHOW_COUNT = 6;

function pickShow({ phone, random }: OperationContext): DiaryShow | undefined {
  return random.pickItem(phone.shows.slice(0, EDITED_SHOW_COUNT));
}

/** Resolves whether the app reported the change as saved. */
async function trySave(save: Promise<unknown>) {
  try {
    await save;
    return true;
  } catch (error) {
    if (
      error instanceof AppKilledError ||
      error instanceof ShowNotFoundError ||
      error instanceof SessionEndedError
    ) {
      return false;
    }
    throw error;
  }
}

export async function logShow({ phone, log, uniqueText }: OperationContext) {
  const startTime = Date.now();
  const isConfirmed = await trySave(
    phone.store.dispatch(createShow(buildNewShow({ venueName: uniqueText }))),
  );
  if (phone.isKilled) {
    await phone.launch();
  }
  // A killed app reports no id, but may have stored the show.
  const storedText = [...phone.platform.storage.values.values()].find(text =>
    text.includes(`"venueName":"${uniqueText}"`),
  );
  if (storedText === undefined) {
    if (isConfirmed) {
      throw new Error(
        `show "${uniqueText}" was reported as saved but is not in storage`,
      );
    }
    return;
  }
  const show = JSON.parse(storedText).base;
  for (const field of TRACKED_FIELDS) {
    log.edits.push({
      showId: show.id,
      field,
      value: log.getValue(show, field),
      startTime,
      endTime: Date.now(),
      isConfirmed,
    });
  }
}

function getUpdate(
  field: TrackedField,
  text: string,
): Omit<UpdateShowInput, 'id'> {
  if (field === 'photo') {
    return { changes: {}, photoUri: text };
  }
  return {
    changes: { [field]: field === 'supportingArtists' ? [text] : text },
  };
}

export async function editShow(context: OperationContext) {
  const { phone, random, log, uniqueText } = context;
  const show = pickShow(context);
  if (show === undefined) {
    return;
  }
  const field = random.isChosen(0.05)
    ? 'photo'
    : random.pickItem(['venueName', 'review', 'supportingArtists'] as const);
  const update = getUpdate(field, uniqueText);
  if (random.isChosen(0.3)) {
    update.changes.stars = random.pickItem([null, 1, 2, 3, 4]);
    update.changes.visibility = random.pickItem([
      'followers',
      'private',
    ] as const);
  }
  const startTime = Date.now();
  const isConfirmed = await trySave(
    phone.store.dispatch(updateShow({ id: show.id, ...update })),
  );
  log.edits.push({
    showId: show.id,
    field,
    value: uniqueText,
    replacedValue: log.getValue(show, field),
    startTime,
    endTime: Date.now(),
    isConfirmed,
  });
}

export async function removeShow(context: OperationContext) {
  const show = pickShow(context);
  if (show !== undefined) {
    context.log.possiblyDeletedIds.add(show.id);
    if (await trySave(context.phone.store.dispatch(deleteShow(show.id)))) {
      context.log.deletedIds.add(show.id);
    }
  }
}

export async function pinFavorites(context: OperationContext) {
  const showIds = Array.from(
    { length: 4 },
    () => pickShow(context)?.id ?? null,
  );
  await trySave(context.phone.store.dispatch(setFavorites(showIds)));
}
