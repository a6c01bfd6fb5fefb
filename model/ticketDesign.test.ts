import { createHash } from 'node:crypto';
import { MOTIF_HEIGHT, TICKET_WIDTH } from './ticket/dimensions';
import { createMotifLayers } from './ticket/motifs';
import { PALETTES } from './ticket/palettes';
import { PAPERS } from './ticket/paper';
import { createBarcodePath } from './ticket/stubMarks';
import {
  getFestivalDesignSeed,
  getStackColors,
  getTicketDesign,
} from './ticketDesign';

function createSeeds(count) {
  return Array.from({ length: count }, (_, seed) => seed);
}

function summarizeDesign(seed) {
  const { palette, typeface, perforation, motif } = getTicketDesign(seed);
  return `${palette.background} ${typeface.fontFamily} ${perforation} ${motif}`;
}

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// A failure in this group means that saved tickets would change their look.
describe('released designs', () => {
  it('selects the same design for fixed seeds', () => {
    expect([0, 1, 11842, 2 ** 31, 2 ** 32 - 1].map(summarizeDesign)).toEqual([
      '#F6CB3C Anton-Regular dotted rings',
      '#FF9650 Anton-Regular diamond beams',
      '#16235A DMSerifDisplay-Regular dotted rings',
      '#DDE8B8 DMSerifDisplay-Regular slotted stripes',
      '#571A2C ArchivoBlack-Regular diamond beams',
    ]);
  });

  it('draws the same colors, paper, motif and barcode for the first 500 seeds', () => {
    const drawings = createSeeds(500).map(seed => {
      const design = getTicketDesign(seed);
      return [
        design,
        PAPERS[design.perforation].path,
        createMotifLayers(design, {
          width: TICKET_WIDTH,
          height: MOTIF_HEIGHT,
        }),
        createBarcodePath(design.barcodeSeed),
      ];
    });

    const digest = createHash('sha256')
      .update(JSON.stringify(drawings))
      .digest('hex');

    expect(digest).toEqual(
      '735ef7d59a14d3165e6587214b5092e5785def6eede1cf28cf4cdefec0de539d',
    );
  });

  it('derives the same seed from an edition id', () => {
    expect(
      getFestivalDesignSeed('6f1c2b9e-4d3a-4c58-9a7b-0e5d8f2c1a34'),
    ).toEqual(4264893928);
  });
});

it('reaches all 3,072 combinations', () => {
  expect(new Set(createSeeds(50_000).map(summarizeDesign)).size).toBe(3072);
});

it.each(PALETTES)(
  'has a text contrast of at least 4.5 on $background',
  ({ background, foreground }) => {
    const luminances = [background, foreground].map(
      color => getLuminance(color) + 0.05,
    );

    expect(
      Math.max(...luminances) / Math.min(...luminances),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

it('gives a festival stack three different paper colors', () => {
  const colorCounts = createSeeds(200).map(
    seed =>
      new Set([
        getTicketDesign(seed).palette.background,
        ...getStackColors(seed),
      ]).size,
  );

  expect(new Set(colorCounts)).toEqual(new Set([3]));
});
