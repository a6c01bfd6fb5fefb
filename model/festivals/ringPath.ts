import type { Point } from '../ticket/paths';

const POINT_COUNT = 120;
const START_ANGLE = -2.05;
/** More than a full turn, as a pen overshoots where it began. */
const SWEEP_ANGLE = Math.PI * 2.24;
/** The stroke starts this far inside the oval and widens, so its two ends pass each other. */
const START_INSET = 4.5;
const TILT = 1.2;
const STROKE_MARGIN = 2.5;
const ONE_LINE_HEIGHT = 42;

/** A pen stroke around a box, and its length for drawing it in. */
export function createRingPath(
  width: number,
  height: number,
): { path: string; length: number } {
  // An exponent below 1 squares the oval off, so that it clears the corners of a wrapped name.
  const exponent = 0.8 * Math.min(1, ONE_LINE_HEIGHT / height) ** 1.1;
  const bend = (value: number): number =>
    Math.sign(value) * Math.abs(value) ** exponent;
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index): Point => {
    const progress = index / POINT_COUNT;
    const angle = START_ANGLE + SWEEP_ANGLE * progress;
    const x = bend(Math.cos(angle));
    const radiusY = height / 2 - STROKE_MARGIN - START_INSET * (1 - progress);
    return [
      width / 2 + x * (width / 2 - STROKE_MARGIN),
      height / 2 + bend(Math.sin(angle)) * radiusY - x * TILT,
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
