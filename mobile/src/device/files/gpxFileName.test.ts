import { gpxFileName } from './gpxFileName';

test.each([
  ['Sunday, 3 January', 'Sunday 3 January.gpx'],
  ['Über die Brücke', 'Über die Brücke.gpx'],
  ['../../runs.db', 'runs db.gpx'],
  ['50% #1? a\\b:c', '50 1 a b c.gpx'],
  ['🏃', 'route.gpx'],
  ['皇居'.repeat(100), `${'皇居'.repeat(30)}.gpx`],
])('%s becomes a plain file name', (title, name) => {
  expect(gpxFileName(title)).toBe(name);
});
