export interface Song {
  name: string;
  coverArtistName?: string;
  guestArtistName?: string;
  info?: string;
  isTape?: boolean;
}

export interface Repertoire {
  main: (string | Song)[];
  encore: (string | Song)[];
}

/** Other artists' setlists have no songs, as a quarter of the provider's do. */
export const REPERTOIRES: Record<string, Repertoire> = {
  'Phoebe Bridgers': {
    main: [
      {
        name: 'Down With the Sickness',
        coverArtistName: 'Disturbed',
        isTape: true,
      },
      'Motion Sickness',
      'Garden Song',
      'Kyoto',
      'Punisher',
      'Halloween',
      'Smoke Signals',
      'Funeral',
      'Chinese Satellite',
      'Moon Song',
      'Scott Street',
      'Savior Complex',
      'ICU',
      'Sidelines',
      { name: 'Graceland Too', guestArtistName: 'Lucy Dacus' },
      'I Know the End',
    ],
    encore: [
      { name: 'That Funny Feeling', coverArtistName: 'Bo Burnham' },
      { name: 'Waiting Room', info: 'Solo acoustic' },
    ],
  },
  Radiohead: {
    main: [
      'Daydreaming',
      '15 Step',
      'Lucky',
      'Pyramid Song',
      'Let Down',
      'Weird Fishes/Arpeggi',
      'Idioteque',
      'Reckoner',
    ],
    encore: ['No Surprises', 'Paranoid Android', 'Karma Police'],
  },
  'Big Thief': {
    main: [
      'Change',
      'Certainty',
      'Masterpiece',
      'Shark Smile',
      'Simulation Swarm',
      'Vampire Empire',
      'Not',
    ],
    encore: ['Mary', 'Spud Infinity'],
  },
  'Japanese Breakfast': {
    main: [
      'Paprika',
      'Be Sweet',
      'Kokomo, IN',
      'Road Head',
      'Boyish',
      { name: 'Dreams', coverArtistName: 'The Cranberries' },
      'Everybody Wants to Love You',
    ],
    encore: ['Posing for Cars', 'Diving Woman'],
  },
  Khruangbin: {
    main: [
      'August 10',
      'So We Won’t Forget',
      'Pelota',
      'Evan Finds the Third Room',
      'Maria También',
      'Time (You and I)',
    ],
    encore: ['White Gloves', 'People Everywhere (Still Alive)'],
  },
  'The National': {
    main: [
      'Don’t Swallow the Cap',
      'Bloodbuzz Ohio',
      'I Need My Girl',
      'Apartment Story',
      'England',
      'Fake Empire',
    ],
    encore: ['Mr. November', 'Terrible Love', 'Vanderlyle Crybaby Geeks'],
  },
  Turnstile: {
    main: [
      'Mystery',
      'Real Thing',
      'Blackout',
      'Underwater Boi',
      'Don’t Play',
      'Holiday',
      'T.L.C. (Turnstile Love Connection)',
    ],
    encore: [],
  },
  'LCD Soundsystem': {
    main: [
      'Us v Them',
      'I Can Change',
      'Tribulations',
      'Someone Great',
      'Losing My Edge',
      'Home',
    ],
    encore: ['Dance Yrself Clean', 'All My Friends'],
  },
};
