// A stroke is the list of [x, y] points that a finger passed through.

const SMALLEST_STROKE = 24;

const round = (value) => Math.round(value * 10) / 10;
const at = ([x, y]) => `${round(x)} ${round(y)}`;

/** An SVG path that curves through the midpoints, so that a fast stroke has no corners. */
export function strokePath(points) {
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${at([x, y])} ${at([(x + nextX) / 2, (y + nextY) / 2])}`;
  });
  return `M${at(points[0])}${curves.join('')}L${at(points.at(-1))}`;
}

/** Dots and slips of the finger are not a signature. */
export const isSignature = (strokes) =>
  strokes.some(([[startX, startY], ...rest]) =>
    rest.some(([x, y]) => Math.hypot(x - startX, y - startY) >= SMALLEST_STROKE),
  );
