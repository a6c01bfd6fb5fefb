import type { ManualEntry } from './diaryEntry';

/** Dated relative to today, so that the diary always has recent shows and an anniversary. */
export const MANUAL_ENTRIES: ManualEntry[] = [
  {
    artistName: 'Wet Leg',
    venueName: 'Bowery Ballroom',
    city: 'New York',
    age: [4, 'day'],
    stars: 4,
    review: 'We were told to scream on three. It helped more than I expected.',
    photoHue: 5,
  },
  {
    artistName: 'Alvvays',
    venueName: 'Brooklyn Steel',
    city: 'Brooklyn',
    age: [2, 'day'],
    stars: 3,
    review: 'Archie, Marry Me still levels a room.',
  },
  {
    artistName: 'MJ Lenderman',
    venueName: 'Music Hall of Williamsburg',
    city: 'Brooklyn',
    age: [41, 'day'],
    stars: 3,
  },
  {
    artistName: 'LCD Soundsystem',
    venueName: 'Knockdown Center',
    city: 'Queens',
    age: [58, 'day'],
    stars: 4,
    review:
      'Third time under the disco ball, and the drop still caught me out.',
    photoHue: 200,
  },
  {
    artistName: 'Adrianne Lenker',
    venueName: "Baby's All Right",
    city: 'Brooklyn',
    age: [124, 'day'],
    stars: 4,
    review:
      'Walked on unannounced after the opener. Two hundred people forgot to breathe.',
    kind: 'surprise',
  },
  {
    artistName: 'Wednesday',
    venueName: 'Brooklyn Steel',
    city: 'Brooklyn',
    age: [187, 'day'],
    stars: 3,
  },
  {
    artistName: 'Yo La Tengo',
    venueName: 'Bowery Ballroom',
    city: 'New York',
    age: [274, 'day'],
  },
  {
    artistName: 'Slowdive',
    venueName: 'Brooklyn Paramount',
    city: 'Brooklyn',
    age: [310, 'day'],
    stars: 3,
    review: 'Closed my eyes for most of it. Wonderful view.',
    visibility: 'private',
  },
  {
    artistName: 'Sharon Van Etten',
    venueName: 'Webster Hall',
    city: 'New York',
    age: [3, 'year'],
    stars: 4,
    review: 'She sang Seventeen straight at one kid in the front row.',
  },
  {
    artistName: 'Parquet Courts',
    venueName: 'Bowery Ballroom',
    city: 'New York',
    age: [104, 'month'],
    stars: 3,
  },
  {
    artistName: 'Arcade Fire',
    venueName: 'Barclays Center',
    city: 'Brooklyn',
    age: [117, 'month'],
    stars: 4,
    review: 'The one that started all this.',
  },
];
