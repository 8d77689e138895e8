import { splitAtGaps, type RoutePoint } from '../geo';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML cannot hold these at all, not even escaped: control characters and half an emoji. */
const NOT_IN_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function asText(text: string): string {
  return text.replace(NOT_IN_XML, '').replace(/[&<>]/g, (character) => ESCAPES[character] ?? '');
}

/** Never with an exponent, which GPX forbids. */
function decimal(value: number, digits: number): string {
  return value.toFixed(digits).replace(/\.?0+$/, '');
}

function trackPoint({ lat, lng, altM, t }: RoutePoint): string {
  const altitude = altM === undefined ? '' : `<ele>${decimal(altM, 2)}</ele>`;
  const time = t === undefined ? '' : `<time>${new Date(t).toISOString()}</time>`;
  return `      <trkpt lat="${decimal(lat, 7)}" lon="${decimal(lng, 7)}">${altitude}${time}</trkpt>`;
}

/** A GPX 1.1 track, with a segment for each stretch between pauses. */
export function writeGpx(route: { title: string; points: readonly RoutePoint[] }): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Running Routes" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${asText(route.title)}</name>`,
    '    <type>running</type>',
    ...splitAtGaps(route.points).map(
      (stretch) => `    <trkseg>\n${stretch.map(trackPoint).join('\n')}\n    </trkseg>`,
    ),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
