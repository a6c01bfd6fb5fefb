export type Point = [x: number, y: number];

/** A template tag for SVG path data that rounds each number to two decimals. */
export function formatPath(
  commands: TemplateStringsArray,
  ...values: number[]
): string {
  return values.reduce(
    (path, value, index) =>
      path + Math.round(value * 100) / 100 + commands[index + 1],
    commands[0] ?? '',
  );
}

/** Concatenates `count` subpaths, rounded up, into one path. */
export function repeatPath(
  count: number,
  createSubpath: (index: number) => string,
): string {
  let path = '';
  for (let index = 0; index < count; index += 1) {
    path += createSubpath(index);
  }
  return path;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return formatPath`M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

export function createRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return formatPath`M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** A vertical bar with round ends. */
export function createCapsulePath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  const radius = width / 2;
  return formatPath`M${x} ${y + radius}a${radius} ${radius} 0 0 1 ${width} 0v${height - width}a${radius} ${radius} 0 0 1 ${-width} 0Z`;
}

export function createPolygonPath(points: Point[]): string {
  return `M${points.map(([x, y]) => formatPath`${x} ${y}`).join('L')}Z`;
}

/** `angle` is in radians, clockwise from the positive x axis. */
export function getPolarPoint(
  [x, y]: Point,
  radius: number,
  angle: number,
): Point {
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}
