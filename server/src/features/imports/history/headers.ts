import { normalizeName } from '../../shows/names.ts';
import { readCellLine } from './cells.ts';

export const COLUMN_FIELDS = [
  'artist',
  'supportingArtists',
  'date',
  'year',
  'month',
  'day',
  'venue',
  'city',
  'festival',
  'rating',
  'review',
  'status',
  'setlist',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** "location" is the venue, or the city when the table has a venue column. */
export type HeaderMeaning = ColumnField | 'location';

export interface HeaderMatch {
  meaning: HeaderMeaning;
  /** The lowest rank wins when several headers have one meaning. */
  rank: number;
}

/** Headers of a cell that lists several acts. */
const LINEUP_HEADERS =
  'artists,bands,acts,performers,lineup,line up,artistes,groupes,artistas,bandas,grupos,artisti,gruppi,artiesten,artister';

/** Normalized headers, best first. */
const HEADERS_BY_MEANING: Record<HeaderMeaning, string> = {
  artist: `headliner,headliners,headline,artist,band,act,performer,group,musician,${LINEUP_HEADERS},artiste,tete affiche,groupe,kunstler,kunstlerin,interpret,interpreten,hauptact,gruppe,artista,grupo,banda,cantante,gruppo,artiest,groep,kunstner,artisti,esiintyja,artysta,wykonawca,zespol,kapela,who,qui,wer,quien,chi,wie,исполнитель,артист,группа`,
  supportingArtists:
    'supporting,supporting artist,supporting artists,supporting act,supporting acts,supporting band,supporting bands,support,supports,support act,support acts,support band,support bands,opener,openers,opening,opening act,opening acts,opening band,opening bands,other bands,other acts,other artists,special guests,premiere partie,premieres parties,1ere partie,vorband,vorbands,vorgruppe,vorgruppen,telonero,teloneros,apertura,gruppo spalla,abertura,voorprogramma,forband',
  date: 'date,start date,date time,datetime,full date,dates,when,datum,wann,quand,fecha,cuando,quando,wanneer,data,datas,dato,paivamaara,дата',
  year: 'year,annee,jahr,ano,anno,jaar,ar,vuosi,rok,год',
  month: 'month,mois,monat,mes,mese,maand,manad,miesiac,месяц',
  day: 'day,jour,tag,dia,giorno,dag,dzien,день',
  venue:
    'venue,venues,club,hall,arena,salle,veranstaltungsort,spielstatte,halle,sala,recinto,locale,zaal,podium,lokal,spillested,klub,paikka,площадка',
  location:
    'place,where,location,lieu,wo,ort,lugar,donde,luogo,dove,local,waar,locatie,plats,sted,miejsce,место',
  city: 'city,venue city,town,ville,stadt,ciudad,localidad,citta,localita,cidade,stad,plaats,by,kaupunki,miasto,mesto,город',
  festival: 'festival,festivals,фестиваль',
  rating:
    'rating,stars,star rating,score,grade,etoiles,bewertung,sterne,wertung,valoracion,puntuacion,calificacion,estrellas,voto,punteggio,valutazione,stelle,avaliacao,beoordeling,waardering,cijfer,sterren,betyg,ocena,оценка',
  review:
    'review,reviews,notes,note,comments,comment,thoughts,memories,remarks,avis,commentaire,commentaires,remarques,notizen,notiz,kommentar,kommentare,bemerkung,bemerkungen,anmerkung,anmerkungen,fazit,notas,nota,comentario,comentarios,resena,opinion,observaciones,commento,commenti,recensione,observacoes,recensie,notities,opmerking,opmerkingen,anteckningar,uwagi,notatki,заметки,комментарий',
  status: 'status,statut,estado,stato',
  setlist: 'setlist,setlist url,setlist link,setlist fm',
};

/** Words that do not change a header's meaning, as in "Name of the band". */
const FILLER_WORD_PATTERN =
  /\b(?:names?|concerts?|shows?|gigs?|events?|main|seen|attended|my|the|of|out|nom|nombre|nome|naam|concierto|concerto|konzerts?|evento|d|de|del|dell|des|do|du|l|la|s|\d+)\b|^konzert|name$/g;

const HEADER_MATCHES = new Map(
  Object.entries(HEADERS_BY_MEANING).flatMap(([meaning, headers]) =>
    headers
      .split(',')
      .map((header, rank): [string, HeaderMatch] => [
        header,
        { meaning: meaning as HeaderMeaning, rank },
      ]),
  ),
);

const PARTIAL_MATCH_RANK_OFFSET = 1000;

export function matchHeader(header: string): HeaderMatch | null {
  const match = HEADER_MATCHES.get(getHeaderKey(header));
  if (match) {
    return match;
  }
  // "Artist/Band" and "City, State" take the meaning of their first part.
  const [firstPart = ''] = header.split(/[/,&]| or | and /i);
  const partialMatch = HEADER_MATCHES.get(getHeaderKey(firstPart));
  return partialMatch
    ? { ...partialMatch, rank: partialMatch.rank + PARTIAL_MATCH_RANK_OFFSET }
    : null;
}

export function isLineupHeader(header: string): boolean {
  return LINEUP_HEADERS.split(',').includes(getHeaderKey(header));
}

/** True for "Opener 2" and "band_3". */
export function isNumberedHeader(header: string): boolean {
  return /\d\s*$/.test(header);
}

export function isConcertArchivesHeader(headers: string[]): boolean {
  const names = headers.map(header => normalizeName(header));
  return names.includes('bands seen') && names.includes('start date');
}

function getHeaderKey(header: string): string {
  const words = readCellLine(header)
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2')
    .replace(/(\p{L})(\d)/gu, '$1 $2');
  return normalizeName(words)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(FILLER_WORD_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}
