import type { Point } from '../ticket/paths';

const POINT_COUNT = 72;
const START_ANGLE = -2.05;
/** More than a full turn, as a pen overshoots where it began. */
const SWEEP_ANGLE = Math.PI * 2.24;
/** Below 1 squares the oval off, so that it clears the ends of a long name. */
const ROUNDNESS = 0.8;
const STROKE_MARGIN = 2;

/** A pen stroke around a box, and its length for drawing it in. */
export function createRingPath(
  width: number,
  height: number,
): { path: string; length: number } {
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index): Point => {
    const progress = index / POINT_COUNT;
    const angle = START_ANGLE + SWEEP_ANGLE * progress;
    const x = bend(Math.cos(angle));
    // The stroke starts inside the oval and widens, so its two ends pass each other.
    const y = bend(Math.sin(angle)) * (0.76 + 0.2 * progress) - x * 0.06;
    return [
      width / 2 + x * (width / 2 - STROKE_MARGIN),
      height / 2 + y * (height / 2 - STROKE_MARGIN),
    ];
  });
  const length = points.reduce((sum, [x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [x, y];
    return sum + Math.hypot(x - previousX, y - previousY);
  }, 0);
  return {
    path: `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
    length,
  };
}

function bend(value: number): number {
  return Math.sign(value) * Math.abs(value) ** ROUNDNESS;
}
