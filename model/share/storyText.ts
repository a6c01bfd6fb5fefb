import { formatCount } from '../../formatters/counts';
import { joinParts } from '../../formatters/names';
import type { YearRecap } from '../recap';
import type { RankedEntry } from '../stats/rankings';
import { describeTicket, formatFestivalTitle } from '../ticket/ticketFacts';
import type { Story } from './story';

export interface RecapHighlight {
  label: string;
  name: string;
}

// About four lines of the image: the whole review if it fits, else whole sentences, else whole words.
const COMPLETE_EXCERPT = /^.{1,130}$|^.{30,129}[.!?](?= )|^.{15,64}[。！？]/u;
const PARTIAL_EXCERPT = /^.{60,125}(?= )|^.{125}/u;

/** The start of a review in quotation marks, or undefined without a review. */
export function formatReviewQuote(review: string | null): string | undefined {
  const text = (review ?? '').replace(/\s+/g, ' ').trim();
  if (text === '') {
    return undefined;
  }
  const excerpt =
    COMPLETE_EXCERPT.exec(text)?.[0] ??
    `${PARTIAL_EXCERPT.exec(text)?.[0].replace(/[,;:]$/, '')}…`;
  return `“${excerpt}”`;
}

function createRankedHighlight(
  label: string,
  entry?: RankedEntry,
): RecapHighlight | undefined {
  if (!entry) {
    return undefined;
  }
  const showCount = entry.shows.length;
  return {
    label:
      showCount > 1
        ? joinParts([label, formatCount(showCount, 'show')])
        : label,
    name: entry.name,
  };
}

export function listRecapHighlights(
  { bestShow, topArtist, topVenue }: YearRecap,
  topMateHandle?: string,
): RecapHighlight[] {
  // When no artist was seen twice, the top artist would only repeat the best night.
  const hasTopArtist = !bestShow || (topArtist?.shows.length ?? 0) > 1;
  return [
    bestShow && { label: 'Best night', name: bestShow.artistName },
    hasTopArtist ? createRankedHighlight('Top artist', topArtist) : undefined,
    createRankedHighlight('Top venue', topVenue),
    topMateHandle
      ? { label: 'Top show mate', name: `@${topMateHandle}` }
      : undefined,
  ].filter(highlight => highlight !== undefined);
}

/** The text equivalent of a share image. */
export function describeStory(story: Story, topMateHandle?: string): string {
  switch (story.kind) {
    case 'show':
      return describeTicket(story.show, story.isUpcoming);
    case 'archive':
      return `Your archive: ${formatCount(story.showCount, 'show')}, ${formatCount(story.artistCount, 'artist')}, ${formatCount(story.venueCount, 'venue')}`;
    case 'festival':
      return `${formatFestivalTitle(story.festival)}: ${formatCount(story.setCount, 'set')}`;
    case 'recap': {
      const { recap } = story;
      return [
        `Your ${recap.year}: ${formatCount(recap.showCount, 'show')}`,
        formatCount(recap.newArtistCount, 'new artist'),
        formatCount(recap.venueCount, 'venue'),
        ...listRecapHighlights(recap, topMateHandle).map(
          ({ label, name }) => `${label}: ${name}`,
        ),
      ].join(', ');
    }
  }
}

export function getStoryFileName(story: Story): string {
  return `houselights-${story.kind === 'recap' ? story.recap.year : story.kind}.png`;
}
