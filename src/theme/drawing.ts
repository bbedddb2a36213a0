/** One SVG path. With `strokeWidth` it is a round-capped line; without, a filled shape. */
export interface Shape {
  path: string;
  color: string;
  strokeWidth?: number;
}

/** The side of the square in which every drawing's coordinates lie. */
export const DRAWING_SIZE = 48;

export function fillPath(color: string, path: string): Shape {
  return { path, color };
}

export function strokePath(color: string, strokeWidth: number, path: string): Shape {
  return { path, color, strokeWidth };
}

export function fillEllipse(
  color: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Shape {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return fillPath(color, `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`);
}

/** The SVG attributes of `shape`. */
export function toPathProps({ path, color, strokeWidth }: Shape): {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
} {
  return strokeWidth
    ? { d: path, fill: 'none', stroke: color, strokeWidth }
    : { d: path, fill: color, stroke: 'none', strokeWidth: 0 };
}
