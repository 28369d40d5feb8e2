export const CHIP_SIDE = 150;
const MARGIN = 0.25;

/** Mesh points (the eyes' corners, the nose's base), and where the descriptor model expects them. */
const ANCHORS = [
  { point: 33, x: 0.121, y: 0.214 },
  { point: 133, x: 0.334, y: 0.229 },
  { point: 362, x: 0.646, y: 0.229 },
  { point: 263, x: 0.86, y: 0.214 },
  { point: 2, x: 0.49, y: 0.628 },
];

const inChip = (share: number) => ((MARGIN + share) / (1 + 2 * MARGIN)) * CHIP_SIDE;

/** The turn, scale and shift from the upright face's pixels to the picture's, by least squares. */
export function chipTransform(mesh: readonly (readonly (number | undefined)[])[]): number[] {
  const pairs = ANCHORS.map(({ point, x, y }) => {
    const [u = 0, v = 0] = mesh[point] ?? [];
    return { x: inChip(x), y: inChip(y), u, v };
  });
  const mean = (valueOf: (pair: (typeof pairs)[number]) => number) =>
    pairs.reduce((sum, pair) => sum + valueOf(pair), 0) / pairs.length;
  const [x0, y0] = [mean(({ x }) => x), mean(({ y }) => y)];
  const [u0, v0] = [mean(({ u }) => u), mean(({ v }) => v)];
  const spread = mean(({ x, y }) => (x - x0) ** 2 + (y - y0) ** 2);
  const cos = mean(({ x, y, u, v }) => (x - x0) * (u - u0) + (y - y0) * (v - v0)) / spread;
  const sin = mean(({ x, y, u, v }) => (x - x0) * (v - v0) - (y - y0) * (u - u0)) / spread;
  return [cos, -sin, u0 - cos * x0 + sin * y0, sin, cos, v0 - sin * x0 - cos * y0, 0, 0];
}
