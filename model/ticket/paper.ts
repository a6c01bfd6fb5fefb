import type { Perforation } from '../ticketDesign';
import {
  MOTIF_HEIGHT,
  PERFORATION_Y,
  TICKET_HEIGHT,
  TICKET_WIDTH,
} from './dimensions';
import {
  createCapsulePath,
  createCirclePath,
  createPolygonPath,
  createRectanglePath,
  formatPath,
  repeatPath,
} from './paths';

export interface Paper {
  /** The outline and its holes, to be filled with the even-odd rule. */
  path: string;
  /** The part of the outline that the motif covers. */
  motifClipPath: string;
}

interface DieCut {
  topRadius: number;
  bottomRadius: number;
  hasConcaveCorners?: boolean;
  hasPointedNotches?: boolean;
  /** Relative commands that run from the bottom right corner to the left. */
  bottomEdge?: string;
  holeCount: number;
  createHolePath: (x: number, y: number) => string;
}

const NOTCH_RADIUS = 8;
const FIRST_HOLE_X = 16;
const TOOTH_COUNT = 16;
const TOOTH_WIDTH = TICKET_WIDTH / TOOTH_COUNT;

const DIE_CUTS: Record<Perforation, DieCut> = {
  dotted: {
    topRadius: 4,
    bottomRadius: 4,
    bottomEdge: `h-1${'h-6a3 3 0 0 0 -6 0'.repeat(13)}`,
    holeCount: 15,
    createHolePath: (x, y) => createCirclePath(x, y, 2.2),
  },
  dashed: {
    topRadius: 10,
    bottomRadius: 10,
    holeCount: 13,
    createHolePath: (x, y) => createRectanglePath(x - 3.7, y - 0.9, 7.4, 1.8),
  },
  diamond: {
    topRadius: 4,
    bottomRadius: 0,
    hasPointedNotches: true,
    bottomEdge:
      formatPath`l${-TOOTH_WIDTH / 2} -4.5l${-TOOTH_WIDTH / 2} 4.5`.repeat(
        TOOTH_COUNT,
      ),
    holeCount: 13,
    createHolePath: (x, y) =>
      createPolygonPath([
        [x - 3.2, y],
        [x, y - 3.2],
        [x + 3.2, y],
        [x, y + 3.2],
      ]),
  },
  slotted: {
    topRadius: 10,
    bottomRadius: 10,
    hasConcaveCorners: true,
    holeCount: 23,
    createHolePath: (x, y) => createCapsulePath(x - 1, y - 2.8, 2, 5.6),
  },
};

function createCorner(
  cut: DieCut,
  radius: number,
  x: number,
  y: number,
): string {
  return radius === 0
    ? ''
    : formatPath`A${radius} ${radius} 0 0 ${cut.hasConcaveCorners ? 0 : 1} ${x} ${y}`;
}

/** `direction` is 1 down the right edge and -1 up the left edge. */
function createNotch(cut: DieCut, direction: 1 | -1): string {
  const offset = direction * NOTCH_RADIUS;
  const notch = cut.hasPointedNotches
    ? `l${-offset} ${offset}l${offset} ${offset}`
    : `a${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 0 ${2 * offset}`;
  return `V${PERFORATION_Y - offset}${notch}`;
}

function createPaper(cut: DieCut): Paper {
  const { topRadius, bottomRadius, holeCount } = cut;
  const topEdge = [
    `M0 ${topRadius}`,
    createCorner(cut, topRadius, topRadius, 0),
    `H${TICKET_WIDTH - topRadius}`,
    createCorner(cut, topRadius, TICKET_WIDTH, topRadius),
  ].join('');
  const outline = [
    topEdge,
    createNotch(cut, 1),
    `V${TICKET_HEIGHT - bottomRadius}`,
    createCorner(cut, bottomRadius, TICKET_WIDTH - bottomRadius, TICKET_HEIGHT),
    cut.bottomEdge ?? '',
    `H${bottomRadius}`,
    createCorner(cut, bottomRadius, 0, TICKET_HEIGHT - bottomRadius),
    createNotch(cut, -1),
    'Z',
  ].join('');
  const holePitch = (TICKET_WIDTH - 2 * FIRST_HOLE_X) / (holeCount - 1);
  const holes = repeatPath(holeCount, index =>
    cut.createHolePath(FIRST_HOLE_X + index * holePitch, PERFORATION_Y),
  );
  return {
    path: outline + holes,
    motifClipPath: `${topEdge}V${MOTIF_HEIGHT}H0Z`,
  };
}

export const PAPERS: Record<Perforation, Paper> = {
  dotted: createPaper(DIE_CUTS.dotted),
  dashed: createPaper(DIE_CUTS.dashed),
  diamond: createPaper(DIE_CUTS.diamond),
  slotted: createPaper(DIE_CUTS.slotted),
};
