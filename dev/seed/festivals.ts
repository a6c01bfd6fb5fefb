import dayjs from 'dayjs';
import { circleSet, getSchedule, importFestival } from '../client/festivals';
import type { ShowInput } from '../client/shows';
import type { SeedContext } from './seedContext';

interface SampleFestival {
  name: string;
  city: string;
  venueName: string;
  timeZone: string;
  /** The first of its three days, counted from today. */
  dayOffset: number;
  stages: string[];
  /** The sample account's tickets, by the set's index in the schedule. */
  tickets: Record<number, ShowInput>;
}

// Festivals and acts are invented: no real event is given a made-up schedule.
// prettier-ignore
const ARTISTS = [
  'Glass Orchard', 'Weather Vanes', 'Low Tide Choir', 'Paper Satellites', 'Moth Club', 'Static Bloom', 'The Lamplighters',
  'Odd Harvest', 'Neon Heron', 'Café Aurora', 'Velvet Almanac', 'Meridian Arcade', 'Salt & Signal', 'Hollow Pines', 'Ultramarina',
  'DJ Night Bus', 'Fern Radio', 'Copper Saints', 'Third Rail Trio', 'Slow Comet', 'Wax Museum Fire', 'Tall Grass', 'Parlour Ghosts',
  'Mono Lake Disco', 'Little Aviary', 'Cassette Future', 'Dune Parade', 'The Quiet Engines', 'Honey Riot', 'Blue Hour Brass Band',
  'Los Ecos Polares', 'Afterimage', 'North Ferry', 'Sister Voltage', 'Cold Brew Cowboys', 'Amber Antenna', 'Rook & Wren',
  'Late Checkout', 'Tin Cathedral', 'Yuzu Motor Club', 'Garden State Lights', 'Echo Tenants', 'Mirrorball Monks',
  'Wild Arithmetic', 'Soft Power Lines', 'Lantern Season', 'Ocean Floor Show', 'The Last Trams',
];

const TIMES_BY_STAGE_INDEX = [
  ['16:15-17:15', '18:00-19:00', '19:45-20:45', '21:30-23:00'],
  ['17:00-18:00', '20:10-21:10', '23:00-00:15', '00:45-02:00'],
  ['11:30-12:30', '13:00-14:00', '14:45-15:45', '22:00-23:30'],
];

const FESTIVALS: SampleFestival[] = [
  {
    name: 'Harbor Lights',
    city: 'Portland',
    venueName: 'Harbor Point Park',
    timeZone: 'America/Los_Angeles',
    dayOffset: -177,
    stages: ['Pier Stage', 'The Boathouse', 'Lighthouse Lawn'],
    tickets: {
      1: {
        stars: 4,
        review: 'The sun went down behind the stage during the last song.',
      },
      3: { stars: 3 },
      7: { stars: 4, kind: 'surprise' },
      13: { stars: 3 },
      15: { stars: 4, review: 'Forty minutes in the rain and nobody left.' },
      19: { stars: 2 },
      27: {},
    },
  },
  {
    name: 'Fieldwork',
    city: 'Bristol',
    venueName: 'Hollow Farm',
    timeZone: 'Europe/London',
    dayOffset: -1,
    stages: ['The Barn', 'Orchard Tent', 'Hedgerow'],
    tickets: { 3: { stars: 4 }, 14: {}, 17: {}, 27: {} },
  },
  {
    name: 'Desert Signal',
    city: 'Tucson',
    venueName: 'Saguaro Flats',
    timeZone: 'America/Phoenix',
    dayOffset: 89,
    stages: ['Mesa Stage', 'The Dish', 'Mirage'],
    tickets: { 2: {}, 5: {}, 15: {}, 31: {} },
  },
];

/** Imports a past, a current and an upcoming festival, and circles some sets of each. */
export async function seedFestivals({
  stack,
  account,
}: SeedContext): Promise<void> {
  for (const [festivalIndex, festival] of FESTIVALS.entries()) {
    const editionId = await importFestival(stack, {
      ...festival,
      rows: buildRows(festival, festivalIndex),
    });
    const schedule = await getSchedule(account, editionId);
    for (const [setIndex, set] of schedule.sets.entries()) {
      if (festival.tickets[setIndex]) {
        await circleSet(account, schedule, set, festival.tickets[setIndex]);
      }
    }
  }
}

function buildRows(
  { dayOffset, stages }: SampleFestival,
  festivalIndex: number,
): string[][] {
  const slots = [0, 1, 2].flatMap(dayIndex => {
    const date = dayjs()
      .add(dayOffset + dayIndex, 'day')
      .format('YYYY-MM-DD');
    return stages.flatMap((stage, stageIndex) =>
      (TIMES_BY_STAGE_INDEX[stageIndex] ?? []).map(time => [stage, date, time]),
    );
  });
  return slots.map((slot, index) => [
    ARTISTS[(index + festivalIndex * 17) % ARTISTS.length] ?? 'TBA',
    ...slot,
  ]);
}
