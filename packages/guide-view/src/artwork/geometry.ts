type Point = { x: number; y: number };
type Area = Point & { width: number; height: number };

function computeNoise(index: number, channel: number): number {
  const value = Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** Returns `count` points spread over `area`, the same on every call, each with a `weight` of 0–1. */
export function scatterPoints(count: number, area: Area): (Point & { weight: number })[] {
  return Array.from({ length: count }, (_, index) => ({
    x: area.x + ((index + computeNoise(index, 1)) / count) * area.width,
    y: area.y + ((index * 0.618 + computeNoise(index, 2) * 0.3) % 1) * area.height,
    weight: computeNoise(index, 3),
  }));
}

/** Returns the path of a cord that hangs between two points, and `count` points along it. */
export function createGarland(
  from: Point,
  to: Point,
  sag: number,
  count: number,
): { path: string; points: (Point & { angle: number })[] } {
  const width = to.x - from.x;
  const height = to.y - from.y;
  return {
    path: `M${from.x} ${from.y} q${width / 2} ${height / 2 + 2 * sag} ${width} ${height}`,
    points: Array.from({ length: count }, (_, index) => {
      const t = (index + 0.5) / count;
      return {
        x: from.x + width * t,
        y: from.y + height * t + 4 * sag * t * (1 - t),
        angle: (Math.atan2(height + 4 * sag * (1 - 2 * t), width) * 180) / Math.PI,
      };
    }),
  };
}
