import { crc32 } from 'node:zlib';
import dayjs from 'dayjs';
import type { Show } from '../../api/generated';
import { getShowEvent } from '../../model/show';
import { setHandle, signIn, type Account } from '../client/accounts';
import { circleSet, getSchedule } from '../client/festivals';
import { editShow, followUser } from '../client/friends';
import {
  createShow,
  listShows,
  setFavorites,
  uploadPhoto,
} from '../client/shows';
import type { DiaryEntry } from './diaryEntry';
import { drawConcertPhoto } from './drawConcertPhoto';
import type { SeedContext } from './seedContext';

const HANDLES = ['railrider', 'b_sides', 'encore_only', 'lawn_seats'];

/** `npm run dev` prints these as test logins. */
export const FRIEND_EMAILS = HANDLES.map(getEmail);

const FESTIVAL_SET_INDEXES = [1, 3, 5, 12, 15, 18, 26];

function getEmail(handle: string): string {
  return `${handle}@example.com`;
}

function getPastDate(dayCount: number): string {
  return dayjs().subtract(dayCount, 'day').format('YYYY-MM-DD');
}

/** Gives the sample account four show mates, a feed and a suggestion. */
export async function seedFriends(context: SeedContext): Promise<void> {
  const { stack, account, shows } = context;
  const [railrider, bSides, encoreOnly, lawnSeats] = (await Promise.all(
    HANDLES.map(async handle =>
      setHandle(await signIn(stack, getEmail(handle)), handle),
    ),
  )) as [Account, Account, Account, Account];

  // Logged before the follows, so that the history sends no notifications.
  const sharedShows = shows
    .filter(show => show.setlistId && show.visibility === 'followers')
    .reverse();
  await Promise.all([
    logSameShows(railrider, sharedShows.slice(1), 3),
    logSameShows(bSides, sharedShows.slice(2), 5),
    logSameShows(encoreOnly, sharedShows.slice(3), 11),
    logSameShows(lawnSeats, sharedShows.slice(4), 30),
  ]);
  for (const friend of [railrider, bSides, encoreOnly]) {
    await followUser(account, friend);
    await followUser(friend, account);
  }
  await followUser(lawnSeats, account);

  // The feed lists these from the last to the first.
  await logEntry(railrider, {
    artistName: 'Big Thief',
    venueName: 'Ryman Auditorium',
    city: 'Nashville',
    date: getPastDate(33),
    stars: 4,
    kind: 'repeat',
    review: 'Church pews, no phones, one microphone for the encore.',
    taggedUserIds: [account.user.id],
  });
  await seedFestivalVisit(account, bSides);
  await logEntry(encoreOnly, {
    artistName: 'Rosalía',
    venueName: 'Palau Sant Jordi',
    city: 'Barcelona',
    date: getPastDate(4),
    stars: 4,
    review: 'A home crowd that knew every clap.',
    photoHue: 8,
  });
  for (const latestShow of sharedShows.slice(0, 1)) {
    await logEntry(bSides, {
      ...getShowEvent(latestShow),
      stars: 4,
      review: 'Lost my voice by the third song. That is the review.',
      photoHue: 325,
    });
    await editShow(account, latestShow.id, { taggedUserIds: [bSides.user.id] });
  }
  await logEntry(railrider, {
    artistName: 'Fred again..',
    venueName: 'Alexandra Palace',
    city: 'London',
    date: getPastDate(1),
    stars: 4,
    kind: 'surprise',
    review: 'Announced at four, on stage at nine. Still not over it.',
  });
}

async function logEntry(
  friend: Account,
  { photoHue, ...fields }: DiaryEntry,
): Promise<Show> {
  // A fixed seed keeps screenshots comparable from one run to the next.
  const designSeed = crc32(`${friend.user.handle} ${fields.artistName}`);
  const photo = photoHue && (await drawConcertPhoto(photoHue, designSeed));
  return createShow(friend, {
    designSeed,
    photoKey: photo ? await uploadPhoto(friend, photo) : null,
    ...fields,
  });
}

/** Logs every interval-th of shows for friend, and pins the first four. */
async function logSameShows(
  friend: Account,
  shows: Show[],
  interval: number,
): Promise<void> {
  const showIds: string[] = [];
  for (const show of shows.filter((_, index) => index % interval === 0)) {
    const { id } = await logEntry(friend, {
      ...getShowEvent(show),
      stars: 4 - (showIds.length % 3),
    });
    showIds.push(id);
  }
  await setFavorites(friend, showIds);
}

/** Circles sets for friend at the sample account's earliest festival, which has ended. */
async function seedFestivalVisit(
  account: Account,
  friend: Account,
): Promise<void> {
  const [earliestSet] = (await listShows(account))
    .filter(show => show.festivalEditionId !== null)
    .sort((left, right) => left.date.localeCompare(right.date));
  if (!earliestSet?.festivalEditionId) {
    throw new Error('seedFriends expects seedFestivals to have circled a set');
  }
  const schedule = await getSchedule(friend, earliestSet.festivalEditionId);
  for (const [setIndex, set] of schedule.sets.entries()) {
    if (FESTIVAL_SET_INDEXES.includes(setIndex)) {
      await circleSet(friend, schedule, set, { stars: 3 + (setIndex % 2) });
    }
  }
}
