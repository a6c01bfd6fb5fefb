import { MAX_STARS } from '../show';
import { MARGIN, TICKET_WIDTH } from './dimensions';
import {
  createPolygonPath,
  createRectanglePath,
  getPolarPoint,
  repeatPath,
} from './paths';
import { createRandom, pickItem } from './random';

export const BARCODE_WIDTH = 48;

const BARCODE_TOP = 224;
const BARCODE_HEIGHT = 22;
const BAR_COUNT = 15;
const STAR_RADIUS = 6.8;
const STAR_INNER_RADIUS_RATIO = 0.45;
const STAR_PITCH = 15;
const STAR_Y = 250;

/** A decoration: the bars encode nothing. */
export function createBarcodePath(barcodeSeed: number): string {
  const random = createRandom(barcodeSeed);
  let moduleCount = 0;
  const bars = Array.from({ length: BAR_COUNT }, (_, index) => {
    const start = index === 0 ? 0 : moduleCount + pickItem(random, [1.5, 2]);
    const width = pickItem(random, [1, 1, 2, 3]);
    moduleCount = start + width;
    return { start, width };
  });
  const moduleWidth = BARCODE_WIDTH / moduleCount;
  const left = TICKET_WIDTH - MARGIN - BARCODE_WIDTH;
  return bars
    .map(({ start, width }) =>
      createRectanglePath(
        left + start * moduleWidth,
        BARCODE_TOP,
        width * moduleWidth,
        BARCODE_HEIGHT,
      ),
    )
    .join('');
}

function createStarPath(starIndex: number, radius: number): string {
  const x = MARGIN + 6 + starIndex * STAR_PITCH;
  return createPolygonPath(
    Array.from({ length: 10 }, (_, vertexIndex) =>
      getPolarPoint(
        [x, STAR_Y],
        vertexIndex % 2 === 0 ? radius : radius * STAR_INNER_RADIUS_RATIO,
        (vertexIndex * Math.PI) / 5 - Math.PI / 2,
      ),
    ),
  );
}

export function createFilledStarsPath(stars: number): string {
  return repeatPath(stars, index => createStarPath(index, STAR_RADIUS));
}

/** These stars are stroked, so they are smaller by the stroke's width. */
export function createEmptyStarsPath(stars: number): string {
  return repeatPath(MAX_STARS - stars, index =>
    createStarPath(stars + index, STAR_RADIUS - 1),
  );
}
