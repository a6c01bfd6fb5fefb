// Patterns apply to a line after normalizeName: lower case, without accents.

function matchAnywhere(...alternatives: string[]): RegExp {
  return new RegExp(`(?:^|[^a-z])(?:${alternatives.join('|')})(?![a-z])`);
}

function matchWholeLine(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})[\\s:.!>]*$`);
}

const PERSON_LABELS =
  'name|attendee|guest name|buyer|purchaser|customer(?: name)?|ticket ?holder|(?:purchased|ordered|booked|sent) by|(?:billed|issued|sold|ship|transferred) (?:to|from)|gekauft von|kaufer(?:in)?|kunde|besteller|nom|titulaire|nombre|from|to';
const ORGANIZER_LABELS =
  '(?:presented|promoted|sponsored|powered|organi[sz]ed) by|veranstalter|promoter|organi[sz]er|prasentiert von';
const VENUE_LABELS =
  'venue|location|where|veranstaltungsort|spielstatte|ort|lieu|lugar';
const ARTIST_LABELS = 'event(?: name)?|artist|headliner|veranstaltung|kunstler';

export const PERSON_LABEL = matchWholeLine(PERSON_LABELS);
export const ORGANIZER_LABEL = matchWholeLine(ORGANIZER_LABELS);
export const VENUE_LABEL = matchWholeLine(VENUE_LABELS);
export const ARTIST_LABEL = matchWholeLine(ARTIST_LABELS);
export const LABELLED_VENUE = new RegExp(
  `^(?:(?:${VENUE_LABELS}):|live at|@) ?(?=\\S)`,
  'i',
);
export const LABELLED_ARTIST = new RegExp(
  `^(?:${ARTIST_LABELS}): ?(?=\\S)`,
  'i',
);

export const PERSONAL = new RegExp(
  [
    `^(?:${PERSON_LABELS}) ?:`,
    '^(?:(?:purchased|ordered|booked|sent) by|(?:billed|issued|transferred) (?:to|from)|gekauft von) ',
    '^(?:hi|hello|hey|dear|hallo|thanks|thank you),? .*[,!]$',
    '^(?:hi|hallo) [a-z]+(?: [a-z]+)?$',
    '^ticket (?:for|fur) ',
    // SURNAME/FORENAME, which "AC/DC" is too short for.
    "^[a-z'-]{3,}/[a-z]{3,}(?: [a-z]+)?$",
    '^(?:mr|mrs|ms|herr|frau)\\.? \\S+ \\S',
    '(?:sent|transferred) (?:you|\\d|a ticket|tickets)',
    '\\S@\\S+\\.\\S',
    '(?:visa|mastercard|amex|card)\\b.*\\d{4}',
  ].join('|'),
);

export const PRESENTER =
  /(?:^|\s)(?:(?:proudly )?presents?|prasentiert|prasentieren|presente|presenta|apresenta)[\s:.]*$/;
export const INTRODUCTION = matchWholeLine(
  '(?:an? )?(?:\\w+ )?(?:evening|night) with',
  'in concert',
  'live in concert',
  'starring',
  'in person',
);
export const ORGANIZER = new RegExp(
  `^(?:${ORGANIZER_LABELS})\\b|www\\.|https?:|\\.(?:com|net|org|de|co\\.uk|fm)\\b`,
);
export const SUPPORT_LABEL = matchWholeLine(
  '(?:(?:with|and|plus|&|\\+|w/) ?)?(?:very )?(?:special guests?|guests|support(?: from| acts?)?)',
  'with',
  'plus',
  'featuring',
);
export const SUPPORT =
  /^(?:(?:with|plus|w\/|\+|featuring|feat\.|support:) |(?:(?:and|&) )?(?:very )?special guests?\b)/;
export const TOUR = matchAnywhere(
  'tour(?:nee)?',
  'live (?:19|20)\\d\\d',
  'anniversary',
);

export const ORDER = matchAnywhere(
  'order(?:ed)?',
  'purchased?',
  'booked',
  'booking',
  'bought',
  'paid',
  'printed',
  'issued',
  'sent',
  'on sale',
  'until',
  'expires',
  'bestell\\w*',
  'auftrag\\w*',
  'kaufdatum',
  'gekauft',
  'gedruckt',
);
export const ORDER_DATE_LABEL = matchWholeLine(
  '(?:order|purchase|booking) date',
  'date of (?:purchase|order)',
  '(?:ordered|purchased)(?: on)?',
  'bestelldatum',
  'kaufdatum',
);
export const PRICE =
  /(?:[$€£]|\b(?:eur|usd|gbp|chf) ?)\d+(?:[.,]\d+)*|(?<![\d.])\d+[.,]\d\d ?(?:[$€£]|eur\b)/gi;

export const ADDRESS = new RegExp(
  [
    '^\\d{1,5}[a-z]?,? (?:\\S+ ){1,4}(?:st|street|ave|avenue|rd|road|blvd|boulevard|way|lane|ln|dr|drive|pkwy|parkway|place|pl)\\b',
    '^\\d{1,5} (?:broadway|rue)\\b',
    '(?:stra?ss?e|str\\.?|\\wplatz|allee|weg|damm|ufer|ring|gasse|straat|laan) ?\\d{1,4}[a-z]?(?:$|[,-]| \\d)',
    '^(?:d-)?\\d{5} [a-z]',
  ].join('|'),
);

/** Words that a band can also use ("New Order", "Skid Row", "The Doors") count only beside a number or alone. */
export const NOISE = [
  /^[^\p{L}]*$/u,
  /\d{6}|\d{4} \d{4}|#\s?\w*\d|^[a-z]{1,4}[\do]{4,}\b/,
  /[$€£] ?\d|\d ?[€£]|\b(?:eur|usd|gbp|chf) ?\d|\d[.,]\d\d (?:eur|usd)/,
  /^\d{1,2} ?[x×] |^\d{1,2}[:./]\d\d ?(?:[ap]m|uhr)?(?: .{0,3}| (?:[45]g|lte)\b.*)?$|^\d{1,2} ?[ap]m$/,
  /\b(?:sec|sect|section|row|seats?|aisle|flr|gate|tier|block|reihe|platz|sitz|rang|qty|quantity|entrance|level)\b[:.]? ?(?:[a-z]{0,3}\d+[a-z]?|[a-z]{1,2}|-)(?:$|[ ,])/,
  /^(?:doors?|show|starts?|curfew|einlass|beginn)\b.*\d/,
  /^(?:order|booking|confirmation|reference|ticket|total|subtotal|payment|price|date|time)\b.*[:\d]/,
  /^(?:(?:sec|sect|section|row|seats?|aisle|box|flr|floor|gate|ga|block|reihe|platz|sitz|qty|quantity|type|price|admission|adult)\b[ /]*)+$/,
  matchWholeLine(
    'date(?: ?(?:&|and) ?time)?',
    'time',
    'when',
    'datum',
    'doors',
    'total',
    'tickets?',
    'details',
    'done',
    'back',
    'close',
    'share',
    'help',
    'info',
    'inbox',
    'menu',
    'home',
    'next',
    'sell',
    'transfer',
    'directions',
    'advance',
    'this date',
    'day.of.show',
    'vip',
    'standing',
    'stalls',
    'balcony',
    'mezzanine',
    'orchestra',
    'lawn',
    'reserved',
    'complimentary',
    'sold out',
    'upcoming',
    'past',
    'lte',
    '[345]g',
    'ticketmaster',
    'eventim',
    'eventbrite',
    'axs',
    'dice',
    'see tickets',
    'live nation',
    'ticketek',
    'ticketweb',
    'ticketron',
    'stubhub',
    'seatgeek',
    'google',
    'outlook',
    'ical',
    'yahoo',
    '(?:1[468]|21) ?\\+',
    '(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?)(?:day)?(?: (?:eve(?:ning)?|night|nite))?(?: .*\\d.*)?',
    '(?:sonn|mon|diens|donners|frei|sams)tag',
    'mittwoch',
  ),
  matchAnywhere(
    'e-?tickets?',
    'tickets',
    '(?:mobile|your|my|this|print|standard|digital|paper|day) ticket',
    'ticket (?:details|type|nummer|number|price|order)',
    'order (?:summary|details|number|date|total|confirm\\w+|information)',
    'your order',
    'booking (?:reference|confirm\\w+|fee)',
    'purchase confirmation',
    'date of purchase',
    'payment (?:summary|method)',
    'thank you(?: for|[.!]?$)',
    'thanks for',
    "you'?re (?:going|in|all set)",
    'event (?:code|details|info)',
    'admission',
    'admit one',
    'gen\\.? ?adm\\.?',
    '(?:convenience|service|facility|handling) (?:charge|fee)s?',
    'presale',
    'vip package',
    'all ages',
    '(?:18|21) ?(?:\\+|(?:and|&) (?:over|up))',
    'under 1\\ds?',
    'rain or shine',
    'refunds?',
    'exchanges',
    'no (?:cameras?|re-?entry|smoking|recording|bottles)',
    'terms (?:and|&)',
    'subject to',
    'screenshots?',
    'barcode',
    'scan (?:this|at|to)',
    'wallet',
    'get directions',
    'view (?:on map|map|order|in browser)',
    'add to',
    'doors (?:open|at)',
    'one night only',
    'box office',
    'on sale',
    '(?:reserved|unreserved) seating',
    'standing room',
    'stehplatz',
    'sitzplatz',
    'innenraum',
    'freie platzwahl',
    'einlass',
    'gebuhren',
    'inkl\\.?',
    'mwst',
    'normalpreis',
    'eintrittskarte',
    'auftragsnummer',
    'ticketnummer',
  ),
];

/** Noise that is also an artist's name: "311", "!!!", "+44", "Level 42", "Thursday". */
export const NAME_LIKE_NOISE = /^(?:\+?\d{2,4}|!{3}|level \d+|[a-z]+day)$/;
