export interface Venue {
  name: string;
  city: string;
  stateCode: string;
  countryCode: keyof typeof COUNTRY_NAMES;
}

export const COUNTRY_NAMES = {
  DE: 'Germany',
  GB: 'United Kingdom',
  NL: 'Netherlands',
  US: 'United States',
};

function createVenue(
  name: string,
  city: string,
  stateCode: string,
  countryCode: Venue['countryCode'] = 'US',
): Venue {
  return { name, city, stateCode, countryCode };
}

export const VENUES = {
  redRocks: createVenue('Red Rocks Amphitheatre', 'Morrison', 'CO'),
  missionBallroom: createVenue('Mission Ballroom', 'Denver', 'CO'),
  madisonSquareGarden: createVenue('Madison Square Garden', 'New York', 'NY'),
  boweryBallroom: createVenue('Bowery Ballroom', 'New York', 'NY'),
  brooklynSteel: createVenue('Brooklyn Steel', 'Brooklyn', 'NY'),
  forestHills: createVenue('Forest Hills Stadium', 'Queens', 'NY'),
  nineThirtyClub: createVenue('9:30 Club', 'Washington', 'DC'),
  fillmorePhiladelphia: createVenue('The Fillmore', 'Philadelphia', 'PA'),
  fillmoreSanFrancisco: createVenue('The Fillmore', 'San Francisco', 'CA'),
  greekTheatre: createVenue('Greek Theatre', 'Berkeley', 'CA'),
  hollywoodBowl: createVenue('Hollywood Bowl', 'Los Angeles', 'CA'),
  ryman: createVenue('Ryman Auditorium', 'Nashville', 'TN'),
  firstAvenue: createVenue('First Avenue', 'Minneapolis', 'MN'),
  saltShed: createVenue('The Salt Shed', 'Chicago', 'IL'),
  showbox: createVenue('Showbox', 'Seattle', 'WA'),
  brixtonAcademy: createVenue('O2 Academy Brixton', 'London', 'ENG', 'GB'),
  alexandraPalace: createVenue('Alexandra Palace', 'London', 'ENG', 'GB'),
  barrowland: createVenue('Barrowland', 'Glasgow', 'SCT', 'GB'),
  paradiso: createVenue('Paradiso', 'Amsterdam', '07', 'NL'),
  waldbuehne: createVenue('Waldbühne', 'Berlin', '16', 'DE'),
};

/** Fictional grounds, so that no real festival gets an invented lineup. */
export const FESTIVAL_VENUE = createVenue(
  'Harbor Point Park',
  'Portland',
  'OR',
);
