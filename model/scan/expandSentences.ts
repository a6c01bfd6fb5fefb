import { findDates } from '../query/findDates';
import type { RecognizedLine } from '../recognizedLine';
import { repairDateText, repairWords } from './repairText';

const EVENT_INTRODUCTION =
  /^.*(?:order details for|order confirmation for|booking confirmation for|tickets for(?! sale)|(?<!^)ticket for(?! sale)|ticket for(?=.* at )|your tickets?:|you['’]?re (?:seeing|going to see|going to)|\spresents?:?(?= \S)|präsentiert:?(?= \S)|an? (?:\w+ )?evening with)\s(?=\S)/i;
const CONFIRMATION_SUFFIX = /\s[-–]\sticket order confirmation.*/i;
const TICKET_TYPE_SUFFIX =
  /\s[-–]\s(?:[\w&' ]{0,30}(?:presale|package|admissions?|vip)|(?:mon|tues|wednes|thurs|fri|satur|sun)day)(?=$|\sat\s|\sscheduled)|\s\((?:official )?(?:after ?party|sold out|\d\d\+|all ages|rescheduled)\)/gi;
const SUPPORT_SUFFIX =
  /(?<=\S)\s(?:(?:with|and|plus|\+|&)\s(?:very )?(?:special guests?|support\b)|w\/).*/i;
const TOUR_SUFFIX =
  /(?<=\S)(?:\s[-–|]|:)\s.*\b(?:tour|live (?:19|20)\d\d)\b.*/i;
const MAX_SENTENCE_LINE_COUNT = 4;

function findDateStart(text: string, today: string): number | undefined {
  return findDates(repairDateText(text), today).find(
    ({ kind }) => kind === 'full' || kind === 'yearless',
  )?.start;
}

function removeSuffixes(text: string): string {
  return text
    .replace(TICKET_TYPE_SUFFIX, '')
    .replace(SUPPORT_SUFFIX, '')
    .replace(TOUR_SUFFIX, '');
}

/** Rewrites "<artist> at <venue> on <date>" as labelled lines. */
function splitEvent(event: string, today: string): string[] {
  const dateStart = findDateStart(event, today) ?? event.length;
  const names = event
    .slice(0, dateStart)
    .replace(/[\s,-]*(?:scheduled )?(?:\bon )?$/i, '')
    .replace(TICKET_TYPE_SUFFIX, '');
  // "Panic! at the Disco at Red Rocks": a venue is not introduced by a lower-case article.
  const [, artist = names, venue] =
    /^(.+?) (?:at(?! the )|@) (.+)$/.exec(names) ??
    /^(.+?[^!]) at (.+)$/i.exec(names) ??
    [];
  return [
    `Event: ${removeSuffixes(artist).replace(/!$/, '')}`,
    venue ? `Venue: ${venue}` : '',
    event.slice(dateStart),
  ].filter(Boolean);
}

/** Counts the lines of an order sentence, which wraps on a phone's screen and ends with the date. */
function countSentenceLines(lines: RecognizedLine[], today: string): number {
  const texts = lines.map(({ text }) => text);
  const lastIndex = texts.findIndex((_, index) => {
    const sentence = texts.slice(0, index + 1).join(' ');
    const dateStart = findDates(repairDateText(sentence), today).find(
      ({ kind }) => kind === 'full',
    )?.start;
    return (
      dateStart !== undefined && /\son $/i.test(sentence.slice(0, dateStart))
    );
  });
  return Math.max(lastIndex, 0) + 1;
}

function expandLine(text: string, today: string): string[] {
  const introduction = EVENT_INTRODUCTION.exec(repairWords(text));
  if (introduction) {
    return splitEvent(text.slice(introduction[0].length), today);
  }
  if (CONFIRMATION_SUFFIX.test(text)) {
    return splitEvent(text.replace(CONFIRMATION_SUFFIX, ''), today);
  }
  return [removeSuffixes(text)];
}

/** Takes the event out of the sentences and titles of confirmation emails. */
export function expandSentences(
  lines: RecognizedLine[],
  today: string,
): RecognizedLine[] {
  const expanded: RecognizedLine[] = [];
  for (let index = 0; index < lines.length;) {
    const following = lines.slice(index, index + MAX_SENTENCE_LINE_COUNT);
    const startsSentence = /order details for|you['’]?re seeing/i.test(
      repairWords(following[0]?.text ?? ''),
    );
    const sentence = following.slice(
      0,
      startsSentence ? countSentenceLines(following, today) : 1,
    );
    const text = sentence.map(line => line.text).join(' ');
    expanded.push(
      ...expandLine(text, today).map(part => ({
        text: part,
        frame: sentence[0]?.frame,
      })),
    );
    index += sentence.length;
  }
  return expanded;
}
