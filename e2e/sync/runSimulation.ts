import { isDeepStrictEqual } from 'node:util';
import type { ShowPull } from '../../api/generated';
import type { Account } from '../../dev/client/accounts';
import { listShows } from '../../dev/client/shows';
import { compareNewestFirst, toDiaryShow, type Show } from '../../model/show';
import { discardUnsyncedChanges } from '../../store/shows/resolutions';
import {
  selectFavoriteIds,
  selectShowById,
  selectSyncProblem,
  selectUnsyncedCount,
} from '../../store/shows/selectors';
import { createRandom } from '../../test/support/createRandom';
import { createPhones } from './createPhones';
import { EditLog } from './EditLog';
import type { Addresses, NetworkFault, SimulatedPhone } from './SimulatedPhone';
import {
  editShow,
  logShow,
  pinFavorites,
  removeShow,
  type OperationContext,
} from './userOperations';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, -3 * HOUR_MS, 48 * HOUR_MS];
const NETWORK_FAULTS: NetworkFault[] = [
  'dropRequest',
  'loseResponse',
  'serverError',
];
const NETWORK_FAULT_PROBABILITY = 0.15;

const OPERATIONS: Record<
  string,
  [weight: number, run: (context: OperationContext) => unknown]
> = {
  create: [10, logShow],
  edit: [48, editShow],
  delete: [4, removeShow],
  pin: [4, pinFavorites],
  sync: [18, ({ phone }) => phone.sync()],
  // Not awaited, so that later operations meet requests in flight.
  backgroundSync: [
    10,
    ({ phone }) => {
      phone.sync();
    },
  ],
  restart: [2, ({ phone }) => phone.launch()],
  killInWrite: [
    3,
    ({ phone, random }) =>
      phone.planKill(1 + random.getInteger(4), random.isChosen(0.5)),
  ],
  revokeToken: [1, ({ phone }) => phone.revokeToken()],
};
const WEIGHTED_OPERATIONS = Object.entries(OPERATIONS).flatMap(
  ([name, [weight, run]]) =>
    Array.from({ length: weight }, () => ({ name, run })),
);

/** Does what a user would: opens the app again, and signs in again. */
async function recoverPhone(phone: SimulatedPhone) {
  if (phone.isKilled) {
    await phone.launch();
  }
  if (!phone.isSignedIn) {
    await phone.launch();
    await phone.signIn();
  }
}

async function settlePhones(phones: SimulatedPhone[]) {
  for (const phone of phones) {
    phone.chooseFault = () => null;
    phone.cancelKill();
    await recoverPhone(phone);
    // This also waits for a background sync, and reveals a revoked token.
    await phone.sync();
    await recoverPhone(phone);
    await phone.sync();
  }
  for (const phone of phones) {
    await phone.sync();
    // The delete supersedes these edits; the app would offer to keep them as a new show.
    const deletedShows = phone.shows.filter(
      ({ id }) =>
        selectSyncProblem(phone.store.getState(), id)?.type ===
        'deletedElsewhere',
    );
    for (const { id } of deletedShows) {
      await phone.store.dispatch(discardUnsyncedChanges(id));
    }
    await phone.sync();
  }
  for (const phone of phones) {
    await phone.sync();
    await phone.launch();
  }
}

async function findDivergence(
  phones: SimulatedPhone[],
  account: Account,
  serverShows: Show[],
) {
  const expectedShows = serverShows
    .map(show => toDiaryShow(show))
    .sort(compareNewestFirst);
  const { favorites } = await account.api.request<ShowPull>('GET', '/shows');
  return phones.flatMap((phone, phoneIndex) => {
    const state = phone.store.getState();
    const differingIds = [...phone.shows, ...expectedShows]
      .map(show => show.id)
      .filter(
        id =>
          !isDeepStrictEqual(
            selectShowById(state, id),
            expectedShows.find(show => show.id === id),
          ),
      );
    const checks = {
      'has unsynced work': selectUnsyncedCount(state) === 0,
      [`differs from the server in shows [${differingIds}]`]: isDeepStrictEqual(
        phone.shows,
        expectedShows,
      ),
      "has favorites that differ from the server's": isDeepStrictEqual(
        selectFavoriteIds(state),
        favorites?.showIds ?? [null, null, null, null],
      ),
    };
    return Object.entries(checks)
      .filter(([, isPassed]) => !isPassed)
      .map(([failure]) => `phone ${phoneIndex} ${failure}`);
  });
}

/**
 * Drives three phones of one account through random operations and faults. The
 * seed fixes the choices; the server's timing still varies from run to run.
 */
export async function runSimulation(
  addresses: Addresses,
  seed: number,
  operationCount: number,
) {
  const { account, phones } = await createPhones(
    addresses,
    CLOCK_OFFSETS_MS.length,
  );
  const random = createRandom(seed);
  const log = new EditLog();
  const counts: Record<string, number> = {};
  const countEvent = (name: string) => (counts[name] = (counts[name] ?? 0) + 1);

  phones.forEach((phone, phoneIndex) => {
    const networkRandom = createRandom(`${seed}/${phoneIndex}`);
    phone.clockOffsetMs = CLOCK_OFFSETS_MS[phoneIndex] ?? 0;
    phone.onAccepted = (response, durationMs) =>
      log.recordResponse(response, durationMs);
    phone.chooseFault = () => {
      const fault = networkRandom.isChosen(NETWORK_FAULT_PROBABILITY)
        ? networkRandom.pickItem(NETWORK_FAULTS)
        : null;
      countEvent(fault ?? 'cleanRequest');
      return fault;
    };
  });

  for (let index = 0; index < operationCount; index += 1) {
    const phone = random.pickItem(phones);
    const { name, run } = random.pickItem(WEIGHTED_OPERATIONS);
    await recoverPhone(phone);
    await run({ phone, random, log, uniqueText: `value-${index}` });
    countEvent(name);
  }

  await settlePhones(phones);
  const serverShows = await listShows(account);
  const violations = [
    ...log.findViolations(serverShows),
    ...(await findDivergence(phones, account, serverShows)),
  ];
  return { counts, showCount: serverShows.length, violations };
}
