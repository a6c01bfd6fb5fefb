import dayjs from 'dayjs';
import { FESTIVAL_VENUE, VENUES, type Venue } from './venues';

/** Sample content: the artists and venues exist, the performances are invented. */
export interface Performance {
  artistName: string;
  venue: Venue;
  date: string;
  tourName?: string;
  info?: string;
}

export const SAMPLE_USER_ID = 'sample';

const ATTENDED_COUNT = 45;
const TOUR_DATE_COUNT = 26;
const DAYS_BETWEEN_TOUR_DATES = 131;

const TOURING_ARTISTS = [
  'Alvvays',
  'Arctic Monkeys',
  'Beach House',
  'Big Thief',
  'Björk',
  'Bon Iver',
  'boygenius',
  'Caroline Polachek',
  'Charli xcx',
  'Father John Misty',
  'Fleet Foxes',
  'Florence + the Machine',
  'Fontaines D.C.',
  'HAIM',
  'IDLES',
  'Japanese Breakfast',
  'Kendrick Lamar',
  'Khruangbin',
  'King Gizzard & the Lizard Wizard',
  'LCD Soundsystem',
  'Little Simz',
  'Lorde',
  'Mitski',
  'Panic! at the Disco',
  'Phoebe Bridgers',
  'Radiohead',
  'Sigur Rós',
  'St. Vincent',
  'Taking Back Sunday',
  'Tame Impala',
  'The 1975',
  'The National',
  'The War on Drugs',
  'Turnstile',
  'Vampire Weekend',
  'Waxahatchee',
  'Wet Leg',
  'Wilco',
];

function createNight(
  venue: Venue,
  date: string,
  artistNames: string[],
  tourName?: string,
): Performance[] {
  return artistNames.map((artistName, index) => ({
    artistName,
    venue,
    date,
    tourName: index === 0 ? tourName : undefined,
  }));
}

const NIGHTS = [
  ...createNight(
    VENUES.redRocks,
    '2022-09-14',
    ['Phoebe Bridgers', 'Lucy Dacus', 'MUNA'],
    'Reunion Tour',
  ),
  ...createNight(VENUES.redRocks, '2022-05-17', [
    'Phoebe Bridgers',
    'Sloppy Jane',
  ]),
  ...createNight(VENUES.redRocks, '2019-08-05', ['Phoebe Bridgers']),
  ...createNight(
    VENUES.madisonSquareGarden,
    '2018-07-10',
    ['Radiohead', 'Junun'],
    'A Moon Shaped Pool',
  ),
  ...createNight(VENUES.ryman, '2026-02-11', ['Big Thief', 'Nick Hakim']),
  ...createNight(VENUES.brooklynSteel, '2026-10-03', [
    'Turnstile',
    'Mannequin Pussy',
    'Speed',
  ]),
  ...createNight(VENUES.fillmorePhiladelphia, '2026-08-21', [
    'Japanese Breakfast',
    'Ginger Root',
  ]),
  ...createNight(VENUES.greekTheatre, '2026-05-16', [
    'Khruangbin',
    'Men I Trust',
  ]),
  ...createNight(VENUES.forestHills, '2023-08-18', [
    'The National',
    'Soccer Mommy',
  ]),
  {
    artistName: 'Wilco',
    venue: VENUES.boweryBallroom,
    date: '2024-03-09',
    info: 'Early show',
  },
  {
    artistName: 'Wilco',
    venue: VENUES.boweryBallroom,
    date: '2024-03-09',
    info: 'Late show',
  },
];

const FESTIVAL_DAYS = [
  ...createNight(FESTIVAL_VENUE, '2025-07-18', [
    'LCD Soundsystem',
    'Alvvays',
    'Little Simz',
    'Wet Leg',
    'MUNA',
  ]),
  ...createNight(FESTIVAL_VENUE, '2025-07-19', [
    'Tame Impala',
    'Khruangbin',
    'Beach House',
    'IDLES',
    'Men I Trust',
    'Waxahatchee',
  ]),
  ...createNight(FESTIVAL_VENUE, '2025-07-20', [
    'The National',
    'Mitski',
    'Big Thief',
    'Fleet Foxes',
    'Lucy Dacus',
  ]),
];

/** More dates than one page holds, at every venue but Red Rocks, whose nights are listed above. */
function createTour(artistName: string, artistIndex: number): Performance[] {
  const venues = Object.values(VENUES).filter(
    venue => venue !== VENUES.redRocks,
  );
  return Array.from({ length: TOUR_DATE_COUNT }, (_, dateIndex) => ({
    artistName,
    venue:
      venues[(artistIndex * 7 + dateIndex * 3) % venues.length] ??
      VENUES.paradiso,
    date: dayjs('2025-12-12')
      .subtract(artistIndex * 3 + dateIndex * DAYS_BETWEEN_TOUR_DATES, 'day')
      .format('YYYY-MM-DD'),
  }));
}

const TOUR_DATES = TOURING_ARTISTS.flatMap(createTour);

export const PERFORMANCES: Performance[] = [
  ...NIGHTS,
  ...FESTIVAL_DAYS,
  ...TOUR_DATES,
];

export const ATTENDED_PERFORMANCES: Performance[] = [
  ...NIGHTS,
  ...TOUR_DATES.filter((_, index) => index % 37 === 0),
].slice(0, ATTENDED_COUNT);
