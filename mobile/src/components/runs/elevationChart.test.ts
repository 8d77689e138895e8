import { straightRun } from '@running-routes/core/runs/testing';
import { CHART, elevationChart } from './elevationChart';

function heightsOf(path: string): number[] {
  return [...path.matchAll(/[ML]\d+ ([\d.]+)/g)].map(([, y]) => Number(y));
}

test('a long climb fills the chart with few corners', () => {
  const chart = elevationChart(straightRun(20_000, { slope: 0.01 }))!;
  const heights = heightsOf(chart.line);
  expect(chart.highestM - chart.lowestM).toBeCloseTo(600, 0);
  expect(heights).toHaveLength(CHART.width + 1);
  expect(heights[0]! - heights.at(-1)!).toBeGreaterThan(CHART.height * 0.75);
});

test('a flat run is drawn flat', () => {
  const heights = heightsOf(elevationChart(straightRun(1000, { slope: 0.001 }))!.line);
  expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(CHART.height / 10);
});

test('no line joins the two ends of a cable car', () => {
  const valley = straightRun(300);
  const [top, ...ridge] = straightRun(300, { from: { lat: 47.4, lng: 8.54, altM: 1400 } });
  const chart = elevationChart([...valley, { ...top!, gap: true }, ...ridge])!;
  expect(chart.line.match(/M/g)).toHaveLength(2);
});

test('a route without altitudes has no chart', () => {
  expect(elevationChart(straightRun(100).map(({ lat, lng }) => ({ lat, lng })))).toBeNull();
});
