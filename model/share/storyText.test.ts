import { buildShow } from '../../test/support/buildShow';
import { getYearRecap } from '../recap';
import { formatReviewQuote, listRecapHighlights } from './storyText';

describe('formatReviewQuote', () => {
  it.each([null, ' \n'])('returns undefined for %j', review => {
    expect(formatReviewQuote(review)).toBeUndefined();
  });

  it('quotes a short review whole, on one line', () => {
    expect(formatReviewQuote('Loud.\n\nPerfect')).toBe('“Loud. Perfect”');
  });

  it('ends a long review after a sentence', () => {
    const sentence = 'The whole mountain screamed the last song together.';

    expect(formatReviewQuote(`${sentence} ${'And then '.repeat(20)}`)).toBe(
      `“${sentence}”`,
    );
  });

  it('ends one long sentence after a word', () => {
    expect(formatReviewQuote('encore '.repeat(40))).toMatch(/ encore…”$/);
  });

  it('does not split an emoji', () => {
    expect(formatReviewQuote('🎸'.repeat(200))).toBe(`“${'🎸'.repeat(125)}…”`);
  });
});

describe('listRecapHighlights', () => {
  function listLabels(shows, topMateHandle?) {
    return listRecapHighlights(
      getYearRecap(2022, shows, shows),
      topMateHandle,
    ).map(highlight => highlight.label);
  }

  it('lists all four highlights', () => {
    expect(
      listLabels([buildShow({ stars: 4 }), buildShow()], 'railrider'),
    ).toEqual([
      'Best night',
      'Top artist · 2 shows',
      'Top venue · 2 shows',
      'Top show mate',
    ]);
  });

  it('omits a top artist that would only repeat the best night', () => {
    expect(listLabels([buildShow({ stars: 4 })])).toEqual([
      'Best night',
      'Top venue',
    ]);
  });
});
