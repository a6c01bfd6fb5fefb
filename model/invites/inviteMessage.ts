import { joinParts } from '../../formatters/names';
import type { ShowEvent } from '../show';

/** The text before the link. Its punctuation is ASCII, which keeps an SMS in the 160-character encoding. */
export function formatInviteMessage({
  artistName,
  venueName,
}: Pick<ShowEvent, 'artistName' | 'venueName'>): string {
  const event = joinParts([artistName, venueName], ' at ');
  return `Remember ${event}? I saved you a ticket on Houselights:`;
}
