import type { FontFamily } from './ticket/fontMetrics';
import { PALETTES, type Palette } from './ticket/palettes';
import {
  createRandom,
  hashText,
  pickItem,
  UINT32_RANGE,
} from './ticket/random';

export interface Typeface {
  fontFamily: FontFamily;
  isUpperCase: boolean;
  /** The size of a short name, in ticket units. */
  maxFontSize: number;
}

// A ticket's look never changes, so these tables and the order of the draws in
// getTicketDesign are frozen.
export const TYPEFACES: readonly [Typeface, ...Typeface[]] = [
  { fontFamily: 'Anton-Regular', isUpperCase: true, maxFontSize: 52 },
  { fontFamily: 'ArchivoBlack-Regular', isUpperCase: true, maxFontSize: 44 },
  { fontFamily: 'DMSerifDisplay-Regular', isUpperCase: false, maxFontSize: 48 },
  { fontFamily: 'Unbounded-Bold', isUpperCase: false, maxFontSize: 40 },
  { fontFamily: 'AlfaSlabOne-Regular', isUpperCase: false, maxFontSize: 42 },
  {
    fontFamily: 'PlayfairDisplay-ExtraBoldItalic',
    isUpperCase: false,
    maxFontSize: 46,
  },
];
export const PERFORATIONS = ['dotted', 'dashed', 'diamond', 'slotted'] as const;
export const MOTIFS = [
  'sunburst',
  'rings',
  'equalizer',
  'halftone',
  'stripes',
  'waves',
  'checker',
  'beams',
] as const;

export type Perforation = (typeof PERFORATIONS)[number];
export type Motif = (typeof MOTIFS)[number];

export interface TicketDesign {
  palette: Palette;
  typeface: Typeface;
  perforation: Perforation;
  motif: Motif;
  /** Seeds the motif's parameters, such as its center and phase. */
  motifSeed: number;
  /** Seeds the widths of the barcode's bars. */
  barcodeSeed: number;
}

export function getTicketDesign(designSeed: number): TicketDesign {
  const random = createRandom(designSeed);
  return {
    palette: pickItem(random, PALETTES),
    typeface: pickItem(random, TYPEFACES),
    perforation: pickItem(random, PERFORATIONS),
    motif: pickItem(random, MOTIFS),
    motifSeed: random() * UINT32_RANGE,
    barcodeSeed: random() * UINT32_RANGE,
  };
}

export function getFestivalDesignSeed(editionId: string): number {
  return hashText(editionId);
}

/** The paper colors of the two tickets under a festival's; all three differ. */
export function getStackColors(designSeed: number): string[] {
  const topIndex = PALETTES.indexOf(getTicketDesign(designSeed).palette);
  const colors = [...PALETTES, ...PALETTES].map(({ background }) => background);
  return [6, 14].flatMap(offset => colors[topIndex + offset] ?? []);
}
