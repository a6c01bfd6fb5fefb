import { normalizeName } from '../names';

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that follow a venue's own name and almost never stand alone. */
const VENUE_SUFFIXES = createWordSet(`
  amphitheater amphitheatre arena auditorium ballroom bar cafe casino center centre church club
  fairgrounds farm festival field garden gardens grounds hall halle hotel house lounge park
  pavilion plaza pub room square stadium stage tavern theater theatre
`);

/** Words that start a venue's name, or are all of it. */
const VENUE_PREFIXES = createWordSet(`
  academy apollo arene auditorio bowl campo casa centro coliseo coliseu coliseum colosseum dome
  estadio forum o2 opera palace palacio palais palladium parc parque pavilhao piazza praca praia
  sala salle stade stadio stadion teatro zenith
`);

const ARTICLES = createWordSet('the a an la le el los las les die der');
const CONNECTORS = createWordSet(
  '& + and of to for with n de da do dos das del della di du des von van y',
);

const CITY_NAMES = new Set(
  `amsterdam, antwerp, athens, atlanta, auckland, austin, baltimore, barcelona, belfast, berkeley,
  berlin, birmingham, bogota, bologna, boston, brighton, brisbane, bristol, brooklyn, brussels,
  budapest, buenos aires, calgary, cardiff, charlotte, chicago, cincinnati, cleveland, cologne,
  columbus, copenhagen, dallas, denver, detroit, dublin, dusseldorf, edinburgh, frankfurt, glasgow,
  gothenburg, hamburg, helsinki, houston, indianapolis, istanbul, kansas city, koln, las vegas,
  leeds, leipzig, lisboa, lisbon, liverpool, london, los angeles, lyon, madrid, manchester,
  melbourne, memphis, mexico city, miami, milan, milwaukee, minneapolis, montreal, munchen, munich,
  nashville, new orleans, new york, newcastle, nottingham, oakland, orlando, osaka, oslo, ottawa,
  paris, perth, philadelphia, phoenix, pittsburgh, portland, porto, prague, raleigh, richmond,
  rio de janeiro, rome, rotterdam, sacramento, salt lake city, san antonio, san diego,
  san francisco, san jose, santiago, sao paulo, seattle, seoul, sheffield, singapore, st louis,
  stockholm, stuttgart, sydney, tampa, tokyo, toronto, utrecht, vancouver, vienna, warsaw,
  washington, wien, zurich`.split(/,\s+/),
);

const CITY_ABBREVIATIONS = new Map([
  ['dc', 'Washington'],
  ['la', 'Los Angeles'],
  ['new york city', 'New York'],
  ['nyc', 'New York'],
  ['philly', 'Philadelphia'],
  ['sf', 'San Francisco'],
  ['vegas', 'Las Vegas'],
  ['washington dc', 'Washington'],
]);

const VENUE_ABBREVIATIONS = new Map([
  ['ally pally', 'Alexandra Palace'],
  ['msg', 'Madison Square Garden'],
]);

const REGION_CODES = createWordSet(`
  al ak az ar ca co ct dc de fl ga hi ia id il in ks ky la ma md me mi mn mo ms mt nc nd ne nh nj
  nm nv ny oh ok or pa ri sc sd tn tx ut va vt wa wi wv wy ab bc on qc uk us usa
`);

const REGION_NAMES = new Set(
  `alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, georgia,
  hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland,
  massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska, nevada,
  new hampshire, new jersey, new mexico, new york, north carolina, north dakota, ohio, oklahoma,
  oregon, pennsylvania, rhode island, south carolina, south dakota, tennessee, texas, utah, vermont,
  virginia, washington, west virginia, wisconsin, wyoming, ontario, australia, belgium, canada,
  england, france, germany, ireland, italy, japan, netherlands, portugal, scotland, spain, sweden,
  united kingdom, united states, wales`.split(/,\s+/),
);

function getKey(text: string): string {
  return normalizeName(text).replace(/[.,]/g, '');
}

export function isArticle(word: string): boolean {
  return ARTICLES.has(getKey(word));
}

export function isConnector(word: string): boolean {
  return CONNECTORS.has(getKey(word));
}

export function isVenueSuffix(word: string): boolean {
  return VENUE_SUFFIXES.has(getKey(word));
}

export function isVenuePrefix(word: string): boolean {
  return VENUE_PREFIXES.has(getKey(word));
}

export function hasVenueWord(text: string): boolean {
  return text
    .split(' ')
    .some(word => isVenueSuffix(word) || isVenuePrefix(word));
}

/** A state or a country, as it follows a city. */
export function isRegion(text: string): boolean {
  return REGION_CODES.has(getKey(text)) || REGION_NAMES.has(getKey(text));
}

/** Knows only large cities. Any other city is recognized by its position in the line. */
export function isKnownCity(text: string): boolean {
  return CITY_NAMES.has(getKey(text)) || CITY_ABBREVIATIONS.has(getKey(text));
}

export function expandCityName(name: string): string {
  return CITY_ABBREVIATIONS.get(getKey(name)) ?? name;
}

export function expandVenueName(name: string): string {
  return VENUE_ABBREVIATIONS.get(getKey(name)) ?? name;
}
