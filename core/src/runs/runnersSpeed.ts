/** The speed of the world records, a little rounded up, by distance. */
const RECORDS: readonly (readonly [km: number, kmPerHour: number])[] = [
  [0, 38],
  [1, 27.5],
  [5, 24],
  [21, 22.5],
  [42.2, 21.2],
  [50, 19],
  [80, 17],
  [100, 16.5],
  [320, 13.5],
];

/** In metres per second. */
export const KM_PER_HOUR = 1000 / 3600;

function recordKmPerHour(distanceM: number): number {
  const km = distanceM / 1000;
  const next = RECORDS.findIndex(([recordKm]) => recordKm > km);
  const [shorter, longer] = [RECORDS[next - 1], RECORDS[next]];
  if (!shorter || !longer) return RECORDS.at(-1)?.[1] ?? 0;
  return shorter[1] + ((longer[1] - shorter[1]) * (km - shorter[0])) / (longer[0] - shorter[0]);
}

/** The fastest that anyone has run this far. */
export function recordMetresPerSec(distanceM: number): number {
  return recordKmPerHour(distanceM) * KM_PER_HOUR;
}
