/** Minutes east of UTC in a zone such as `Europe/Berlin` at that time; undefined for an unknown zone. */
export function utcOffsetInZone(timeZone: string, time: number): number | undefined {
  try {
    // Hermes has no zone offsets in Intl, so read the zone's wall clock instead.
    const clock = new Date(time).toLocaleString('en-US', { timeZone, hour12: false });
    const [month = NaN, day, year = NaN, hour = NaN, minute] =
      clock.match(/\d+/g)?.map(Number) ?? [];
    const offsetMin =
      Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 - Math.floor(time / 60_000);
    return Number.isNaN(offsetMin) ? undefined : offsetMin;
  } catch {
    return undefined;
  }
}
