import { elevationProfile, type RoutePoint } from '@running-routes/core/geo';

export const CHART = { width: 300, height: 72 } as const;
/** Keeps the line's stroke inside the chart, and its lowest point above the floor. */
const MARGIN = { top: 2, bottom: 10 };
/** So that the jitter of a flat run is not drawn as mountains. */
const SMALLEST_RANGE_M = 30;

export interface ElevationChart {
  /** SVG paths. */
  line: string;
  area: string;
  lowestM: number;
  highestM: number;
}

/** Null for a route without altitudes. It has at most one corner for each unit of width. */
export function elevationChart(points: readonly RoutePoint[]): ElevationChart | null {
  const stretches = elevationProfile(points).filter((stretch) => stretch.length > 1);
  const profile = stretches.flat();
  const startM = profile[0]?.atM ?? 0;
  const lengthM = (profile.at(-1)?.atM ?? 0) - startM;
  if (lengthM === 0) return null;

  const lowestM = profile.reduce((lowest, { altM }) => Math.min(lowest, altM), Infinity);
  const highestM = profile.reduce((highest, { altM }) => Math.max(highest, altM), -Infinity);
  const floor = CHART.height - MARGIN.bottom;
  const scale = (floor - MARGIN.top) / Math.max(highestM - lowestM, SMALLEST_RANGE_M);

  const chart = { line: '', area: '', lowestM, highestM };
  for (const stretch of stretches) {
    const heights = new Map<number, number>();
    for (const { atM, altM } of stretch) {
      const x = Math.round(((atM - startM) / lengthM) * CHART.width);
      heights.set(x, floor - (altM - lowestM) * scale);
    }
    const corners = Array.from(heights, ([x, y]) => `${x} ${y.toFixed(1)}`);
    const path = `M${corners.join('L')}`;
    chart.line += path;
    chart.area += `${path}V${CHART.height}H${Math.min(...heights.keys())}Z`;
  }
  return chart;
}
