export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
const METRES_PER_FOOT = 0.3048;

export function metresToUnits(metres: number, units: Units): number {
  return metres / METRES_PER_UNIT[units];
}

/** Rounded to the millimetre, because 4.001 * 1000 is not 4001 in floating point. */
export function unitsToMetres(value: number, units: Units): number {
  return Math.round(value * METRES_PER_UNIT[units] * 1000) / 1000;
}

/** Runners who count miles count their climbs in feet. */
export function heightInUnits(metres: number, units: Units): { value: number; unit: 'm' | 'ft' } {
  return units === 'mi'
    ? { value: metres / METRES_PER_FOOT, unit: 'ft' }
    : { value: metres, unit: 'm' };
}

/** Seconds for each km or mile, or null for a run without a duration or a distance. */
export function paceSec(
  { durationSec, distanceM }: { durationSec: number | null; distanceM: number },
  units: Units,
): number | null {
  return durationSec && distanceM ? durationSec / metresToUnits(distanceM, units) : null;
}
