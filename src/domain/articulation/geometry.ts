"worklet";
// The directive lets every function of this file run on Reanimated's UI thread. Such functions
// are not hoisted, so each is declared before its callers.

/** A position in a drawing's view box, with y growing downwards. */
export type Point = readonly [x: number, y: number];

/** Length of a Bézier handle as a fraction of its segment's length. */
const HANDLE_RATIO = 0.36;

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [interpolateNumber(from[0], to[0], fraction), interpolateNumber(from[1], to[1], fraction)];
}

export function interpolatePoints(
  from: readonly Point[],
  to: readonly Point[],
  fraction: number,
): Point[] {
  return from.map((point, index) => interpolatePoint(point, to[index] ?? point, fraction));
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function translatePoints(points: readonly Point[], dx: number, dy: number): Point[] {
  return points.map(([x, y]) => [x + dx, y + dy]);
}

/** Returns the point of `polyline` that is nearest to `target`. */
export function findNearestPoint(polyline: readonly Point[], target: Point): Point {
  const projections = polyline.map((start, index) => {
    const end = polyline[index + 1] ?? start;
    const dotProduct =
      (target[0] - start[0]) * (end[0] - start[0]) + (target[1] - start[1]) * (end[1] - start[1]);
    const fraction = dotProduct / (getDistance(start, end) ** 2 || 1);
    return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
  });
  return projections.reduce((nearest, point) =>
    getDistance(point, target) < getDistance(nearest, target) ? point : nearest,
  );
}

export function formatPoints(...points: Point[]): string {
  return points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(" ");
}

/** Returns the end of a handle at `origin`, parallel to the line from `previous` to `next`. */
function getHandle(origin: Point, previous: Point, next: Point, length: number): Point {
  const scale = length / (getDistance(previous, next) || 1);
  return [origin[0] + (next[0] - previous[0]) * scale, origin[1] + (next[1] - previous[1]) * scale];
}

/** Returns SVG path data for a smooth curve through `points`. Command "L" continues a path. */
export function buildCurve(points: readonly Point[], command: "M" | "L" = "M"): string {
  return points
    .map((end, index) => {
      const start = points[index - 1];
      if (!start) return command + formatPoints(end);
      const length = getDistance(start, end) * HANDLE_RATIO;
      const startHandle = getHandle(start, points[index - 2] ?? start, end, length);
      const endHandle = getHandle(end, points[index + 1] ?? end, start, length);
      return `C${formatPoints(startHandle, endHandle, end)}`;
    })
    .join("");
}

export function buildEllipse([x, y]: Point, radiusX: number, radiusY: number): string {
  const arc = `A${formatPoints([radiusX, radiusY])} 0 1 0 `;
  const left = formatPoints([x - radiusX, y]);
  return `M${left}${arc}${formatPoints([x + radiusX, y])}${arc}${left}Z`;
}
