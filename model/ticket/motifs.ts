import type { Motif, TicketDesign } from '../ticketDesign';
import type { Size } from './dimensions';
import type { Palette } from './palettes';
import {
  createCapsulePath,
  createCirclePath,
  createPolygonPath,
  createRectanglePath,
  formatPath,
  getPolarPoint,
  repeatPath,
  type Point,
} from './paths';
import { createRandom, pickItem, pickNumber, type Random } from './random';

/** Every shape of one color, as one path. */
export interface MotifLayer {
  color: keyof Palette;
  path: string;
  opacity?: number;
  /** The default is even-odd, under which a nested shape cuts a hole. */
  fillRule?: 'nonzero';
}

// Saved tickets depend on each function's constants and on the order of its draws.
// Shapes overflow `size`, and the caller clips them.
type MotifFactory = (random: Random, size: Size) => MotifLayer[];

/** Assigns `count` shapes to the primary or secondary ink, one layer each. */
function createTwoInkLayers(
  count: number,
  isSecondary: (index: number) => boolean,
  createShape: (index: number) => string,
): MotifLayer[] {
  const paths = { primary: '', secondary: '' };
  for (let index = 0; index < count; index += 1) {
    paths[isSecondary(index) ? 'secondary' : 'primary'] += createShape(index);
  }
  return [
    { color: 'primary', path: paths.primary },
    { color: 'secondary', path: paths.secondary },
  ];
}

function isOdd(index: number): boolean {
  return index % 2 === 1;
}

const createSunburst: MotifFactory = (random, { width, height }) => {
  const center: Point = [width * pickNumber(random, 0.3, 0.7), height];
  const rayCount = pickItem(random, [9, 10, 11]);
  const rayAngle = Math.PI / (2 * rayCount + 1);
  const rayLength = 2 * (width + height);
  const rays = repeatPath(rayCount + 1, index =>
    createPolygonPath([
      center,
      getPolarPoint(center, rayLength, -2 * index * rayAngle),
      getPolarPoint(center, rayLength, -(2 * index + 1) * rayAngle),
    ]),
  );
  return [
    { color: 'secondary', path: createRectanglePath(0, 0, width, height) },
    { color: 'primary', path: rays },
    {
      color: 'background',
      path: createCirclePath(...center, pickNumber(random, 24, 30)),
    },
  ];
};

const createRings: MotifFactory = (random, { width, height }) => {
  const x = width * pickNumber(random, 0.3, 0.7);
  const y = height * pickNumber(random, 0.45, 0.75);
  const ringWidth = 11;
  // Each pair of inked rings is followed by a ring of bare paper.
  const ringCount = (Math.hypot(width, height) * 0.75) / (1.5 * ringWidth) + 1;
  return createTwoInkLayers(ringCount, isOdd, index => {
    const radius = 7 + (index + Math.floor(index / 2)) * ringWidth;
    return (
      createCirclePath(x, y, radius) +
      createCirclePath(x, y, radius + ringWidth)
    );
  });
};

const createEqualizer: MotifFactory = (random, { width, height }) => {
  const barCount = Math.round(width / 12.3);
  const pitch = width / barCount;
  const barWidth = pitch * 0.74;
  return createTwoInkLayers(
    barCount,
    () => random() < 0.25,
    index =>
      createCapsulePath(
        index * pitch + (pitch - barWidth) / 2,
        -barWidth,
        barWidth,
        barWidth + height * pickNumber(random, 0.26, 0.94),
      ),
  );
};

const createHalftone: MotifFactory = (random, { width, height }) => {
  const centerX = width * pickNumber(random, 0.25, 0.75);
  const pitch = 10.5;
  const path = repeatPath(height / pitch, rowIndex =>
    repeatPath(width / pitch + 1, columnIndex => {
      const x = (columnIndex + (isOdd(rowIndex) ? 0.5 : 0)) * pitch;
      const y = rowIndex * pitch + 1;
      const distance = Math.hypot((x - centerX) / width, (0.85 * y) / height);
      const radius = Math.min(pitch / 2, 6.2 * (1 - distance / 0.9));
      return radius < 0.45 ? '' : createCirclePath(x, y, radius);
    }),
  );
  return [{ color: 'primary', path }];
};

const createStripes: MotifFactory = (random, { width, height }) => {
  const slant = height * pickItem(random, [0.82, -0.82]);
  const pitch = 36;
  const left = -Math.abs(slant) - pitch * pickNumber(random, 0, 2);
  return createTwoInkLayers(
    (width + Math.abs(slant) - left) / pitch,
    isOdd,
    index => {
      const x = left + index * pitch;
      return createPolygonPath([
        [x, 0],
        [x + pitch / 2, 0],
        [x + pitch / 2 + slant, height],
        [x + slant, height],
      ]);
    },
  );
};

const createWaves: MotifFactory = (random, { width, height }) => {
  const halfPeriod = pickNumber(random, 46, 58);
  const phase = pickNumber(random, 0, 2);
  const amplitude = 6;
  const bandCount = 2 * Math.round(height / 31) - 1;
  const bandHeight = (height - amplitude - 3) / bandCount;
  // A path covers everything above its wave, so under the even-odd rule successive
  // waves toggle the fill and form bands.
  const createWave = (bandIndex: number): string => {
    const left = -((phase + bandIndex * 0.18) % 2) * halfPeriod;
    const y = (bandIndex + 1) * bandHeight - amplitude;
    const curves = repeatPath((width - left) / halfPeriod, index => {
      const rise = (isOdd(index) ? -2 : 2) * amplitude;
      return formatPath`c${0.36 * halfPeriod} 0 ${0.64 * halfPeriod} ${rise} ${halfPeriod} ${rise}`;
    });
    return `${formatPath`M${left} -1V${y}`}${curves}V-1Z`;
  };
  return [
    { color: 'primary', path: createWave(bandCount - 1) },
    { color: 'secondary', path: repeatPath(bandCount - 1, createWave) },
  ];
};

const createChecker: MotifFactory = (random, { width, height }) => {
  const columnCount = Math.round(width / 21);
  const rowCount = Math.round(height / 21);
  const cellWidth = width / columnCount;
  const cellHeight = height / rowCount;
  const firstParity = pickItem(random, [0, 1]);
  const isGap = (index: number): boolean =>
    isOdd(
      Math.floor(index / columnCount) + (index % columnCount) + firstParity,
    );
  return createTwoInkLayers(rowCount * columnCount, isGap, index => {
    const x = (index % columnCount) * cellWidth;
    const y = Math.floor(index / columnCount) * cellHeight;
    if (!isGap(index)) {
      return createRectanglePath(x, y, cellWidth, cellHeight);
    }
    return random() < 0.4
      ? createCirclePath(x + cellWidth / 2, y + cellHeight / 2, 7.4)
      : '';
  });
};

const createBeams: MotifFactory = (random, { width, height }) => {
  const beamCount = Math.round(width / 34);
  const pitch = width / beamCount;
  const layers = createTwoInkLayers(beamCount, isOdd, index => {
    const lampX = (index + pickNumber(random, 0.3, 0.7)) * pitch;
    const floorX = lampX + height * pickNumber(random, -0.42, 0.42);
    const spread = height * pickNumber(random, 0.19, 0.28);
    return createPolygonPath([
      [lampX - 3, 0],
      [lampX + 3, 0],
      [floorX + spread, height],
      [floorX - spread, height],
    ]);
  });
  return layers
    .reverse()
    .map(layer => ({ ...layer, opacity: 0.82, fillRule: 'nonzero' }));
};

const MOTIF_FACTORIES: Record<Motif, MotifFactory> = {
  sunburst: createSunburst,
  rings: createRings,
  equalizer: createEqualizer,
  halftone: createHalftone,
  stripes: createStripes,
  waves: createWaves,
  checker: createChecker,
  beams: createBeams,
};

/** The layers from back to front. `size` is in ticket units. */
export function createMotifLayers(
  design: TicketDesign,
  size: Size,
): MotifLayer[] {
  const createLayers = MOTIF_FACTORIES[design.motif];
  return createLayers(createRandom(design.motifSeed), size).filter(
    layer => layer.path !== '',
  );
}
