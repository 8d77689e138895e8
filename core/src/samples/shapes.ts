/** A corner on a flat map of any scale. Every shape starts at the origin and heads along `x`. */
export type Corner = [x: number, y: number];

/** A few random waves added up, between -1 and 1, that repeat when `turn` has grown by 1. */
export function waves(random: () => number, cycles: number[]): (turn: number) => number {
  const parts = cycles.map((count) => ({ count, phase: random(), size: (0.5 + random()) / count }));
  const total = parts.reduce((sum, { size }) => sum + size, 0);
  return (turn) =>
    parts.reduce(
      (sum, { count, phase, size }) => sum + size * Math.sin(2 * Math.PI * (count * turn + phase)),
      0,
    ) / total;
}

function trace(steps: number, cornerAt: (turn: number) => Corner): Corner[] {
  const [startX, startY] = cornerAt(0);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const [x, y] = cornerAt(step / steps);
    return [x - startX, y - startY];
  });
}

export function loopShape(random: () => number, steps: number): Corner[] {
  const bulge = waves(random, [2, 3, 4, 5, 7, 11]);
  const width = 0.55 + 0.4 * random();
  return trace(steps, (turn) => {
    const [angle, radius] = [2 * Math.PI * turn, 1 + 0.55 * bulge(turn)];
    return [-radius * Math.cos(angle), width * radius * Math.sin(angle)];
  });
}

export function oneWayShape(random: () => number, steps: number): Corner[] {
  const [sway, drift] = [waves(random, [1, 2, 3, 5, 9]), waves(random, [2, 4, 7])];
  return trace(steps, (turn) => [turn + 0.07 * drift(turn), 0.3 * sway(0.8 * turn)]);
}

/** Goes round the block between corners, except now and then along a diagonal avenue. */
export function alongStreets(random: () => number, corners: Corner[]): Corner[] {
  return corners.flatMap((corner, index): Corner[] => {
    const previous = corners[index - 1];
    return previous && random() < 0.75 ? [[corner[0], previous[1]], corner] : [corner];
  });
}
