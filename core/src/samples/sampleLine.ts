import { moveBy, RADIANS_PER_DEGREE, type LatLng, type RoutePoint } from '../geo';
import { seededRandom } from './random';
import { alongStreets, loopShape, oneWayShape, waves, type Corner } from './shapes';

const STEP_M = 25;
const MOST_STEPS = 1800;
const PARK_CORNERS = 120;
const STREET_CORNERS = 18;
const LOWEST_ALTITUDE_M = 12;

export interface SampleLineOptions {
  seed: number;
  start: LatLng;
  lengthM: number;
  isLoop: boolean;
  /** Defaults to a flat 5 m. */
  ascentPerKm?: number;
  /** Degrees from north in which the line lies from its start. Defaults to a random one. */
  bearing?: number;
}

function legsOf(corners: Corner[]): { from: Corner; to: Corner; length: number }[] {
  return corners.slice(1).map((to, index) => {
    const from = corners[index] ?? to;
    return { from, to, length: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  });
}

/** The shape in metres, `lengthM` long, with points along each leg as a watch records them. */
function walk(corners: Corner[], lengthM: number): Corner[] {
  const legs = legsOf(corners);
  const scale = lengthM / legs.reduce((sum, leg) => sum + leg.length, 0);
  const stepM = Math.max(STEP_M, lengthM / MOST_STEPS);
  const walked = legs.flatMap(({ from, to, length }) => {
    const steps = Math.ceil((length * scale) / stepM);
    return Array.from({ length: steps }, (_, step): Corner => {
      const part = (step + 1) / steps;
      return [
        scale * (from[0] + (to[0] - from[0]) * part),
        scale * (from[1] + (to[1] - from[1]) * part),
      ];
    });
  });
  return [[0, 0], ...walked];
}

function altitudes(random: () => number, count: number, ascentM: number): number[] {
  const hills = waves(random, [1, 2, 3, 6]);
  const heights = Array.from({ length: count }, (_, index) => hills(index / (count - 1)));
  const climbed = heights.reduce(
    (sum, height, index) => sum + Math.max(0, height - (heights[index - 1] ?? height)),
    0,
  );
  const lowest = Math.min(...heights);
  return heights.map((height) => LOWEST_ALTITUDE_M + ((height - lowest) * ascentM) / climbed);
}

function round(value: number, digits: number): number {
  return Math.round(value * 10 ** digits) / 10 ** digits;
}

/** A made-up line through streets or a park, with altitudes and at most 2,000 points. */
export function sampleLine(options: SampleLineOptions): RoutePoint[] {
  const { seed, start, lengthM, isLoop, ascentPerKm = 5 } = options;
  const random = seededRandom(seed);
  const shape = isLoop ? loopShape : oneWayShape;
  const corners =
    random() < 0.5
      ? shape(random, PARK_CORNERS)
      : alongStreets(random, shape(random, STREET_CORNERS));
  const line = walk(corners, lengthM);
  const heights = altitudes(random, line.length, (ascentPerKm * lengthM) / 1000);
  const bearing = (options.bearing ?? 360 * random()) * RADIANS_PER_DEGREE;
  const [sin, cos] = [Math.sin(bearing), Math.cos(bearing)];
  return line.map(([x, y], index) => {
    const { lat, lng } = moveBy(start, { eastM: x * sin + y * cos, northM: x * cos - y * sin });
    return { lat: round(lat, 6), lng: round(lng, 6), altM: round(heights[index] ?? 0, 1) };
  });
}
