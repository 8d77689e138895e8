import { pathLengthM, type RoutePoint } from '../../geo';

function iso(time = 0): string {
  return new Date(time).toISOString();
}

function appleDate(time = 0): string {
  return `${iso(time + 2 * 3_600_000)
    .slice(0, 19)
    .replace('T', ' ')} +0200`;
}

function fields({ altM, t }: RoutePoint): string[] {
  return [
    ...(altM === undefined ? [] : [`<ele>${altM.toFixed(2)}</ele>`]),
    ...(t === undefined ? [] : [`<time>${iso(t)}</time>`]),
  ];
}

/** A point as each kind of app writes it. */
export const GPX_STYLES = {
  plain: (point: RoutePoint): string =>
    `<trkpt lat="${point.lat.toFixed(7)}" lon="${point.lng.toFixed(7)}">${fields(point).join('')}</trkpt>`,
  apple: (point: RoutePoint): string =>
    `      <trkpt lon="${point.lng.toFixed(6)}" lat="${point.lat.toFixed(6)}">${fields(point).join('')}` +
    '<extensions><speed>2.980883</speed><course>206.252884</course><hAcc>2.063116</hAcc>' +
    '<vAcc>1.428697</vAcc></extensions></trkpt>',
  garmin: (point: RoutePoint): string =>
    [
      `      <trkpt lat="${point.lat.toFixed(30)}" lon="${point.lng.toFixed(30)}">`,
      ...fields(point).map((field) => `        ${field}`),
      '        <extensions>',
      '          <ns3:TrackPointExtension>',
      '            <ns3:hr>151</ns3:hr>',
      '            <ns3:cad>86</ns3:cad>',
      '          </ns3:TrackPointExtension>',
      '        </extensions>',
      '      </trkpt>',
    ].join('\n'),
};

export function gpxTrack(segments: RoutePoint[][], header = '', style = GPX_STYLES.plain): string {
  const body = segments.map((points) => `<trkseg>\n${points.map(style).join('\n')}\n</trkseg>`);
  return `<trk>${header}\n${body.join('\n')}</trk>`;
}

export function gpxFile(...parts: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tests" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="urn:extensions">
${parts.join('\n')}
</gpx>
`;
}

export function gpxOf(points: RoutePoint[], header = ''): string {
  return gpxFile(gpxTrack([points], header));
}

function tcxPoint({ lat, lng, altM = 0, t }: RoutePoint): string {
  return `<Trackpoint>
  <Time>${iso(t)}</Time>
  <Position>
    <LatitudeDegrees>${lat.toFixed(7)}</LatitudeDegrees>
    <LongitudeDegrees>${lng.toFixed(7)}</LongitudeDegrees>
  </Position>
  <AltitudeMeters>${altM.toFixed(2)}</AltitudeMeters>
  <DistanceMeters>1.5</DistanceMeters>
  <HeartRateBpm><Value>151</Value></HeartRateBpm>
  <Extensions><TPX xmlns="urn:extensions"><Speed>2.98</Speed></TPX></Extensions>
</Trackpoint>`;
}

/** A lap of one or more tracks. Its stated distance is 1% more than its points give. */
export function tcxLap(...tracks: RoutePoint[][]): string {
  const total = (of: (track: RoutePoint[]) => number): number =>
    tracks.reduce((sum, track) => sum + of(track), 0);
  return `<Lap StartTime="${iso(tracks[0]?.[0]?.t)}">
<TotalTimeSeconds>${total((track) => track.length - 1)}</TotalTimeSeconds>
<DistanceMeters>${(total(pathLengthM) * 1.01).toFixed(1)}</DistanceMeters>
${tracks.map((track) => `<Track>${track.map(tcxPoint).join('\n')}</Track>`).join('\n')}</Lap>`;
}

export function tcxActivity(sport: string, ...laps: string[]): string {
  return `<Activity Sport="${sport}">${laps.join('\n')}<Creator><Name>Watch</Name></Creator></Activity>`;
}

export function tcxFile(...activities: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities>${activities.join('\n')}</Activities>
</TrainingCenterDatabase>
`;
}

export const HEALTH_EXPORT = {
  // Invalid, as iOS 16 wrote it.
  start: `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!ELEMENT Workout ((MetadataEntry|WorkoutEvent|WorkoutRoute)*)>
<!ATTLIST WorkoutStatistics type CDATA #REQUIRED
<!ELEMENT WorkoutRoute ((MetadataEntry|FileReference)*)>
]>
<HealthData locale="de_DE">
`,
  end: '</HealthData>\n',
};

export function heartbeat(time: number, rate: number): string {
  const date = appleDate(time);
  return ` <Record type="HKQuantityTypeIdentifierHeartRate" sourceName="Kim’s Apple Watch" sourceVersion="11.2" device="&lt;&lt;HKDevice: 0x282a45810&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch, hardware:Watch6,2&gt;" unit="count/min" creationDate="${date}" startDate="${date}" endDate="${date}" value="${rate}">
  <MetadataEntry key="HKMetadataKeyHeartRateMotionContext" value="0"/>
 </Record>\n`;
}

export function healthEvent(type: 'Pause' | 'Resume', time?: number): string {
  return `<WorkoutEvent type="HKWorkoutEventType${type}" date="${appleDate(time)}"/>`;
}

/** One leg of a multisport workout, with a distance such as `Cycling` in km for each sport. */
export function healthLeg(points: RoutePoint[], distances: Record<string, number>): string {
  const statistics = Object.entries(distances).map(
    ([kind, km]) =>
      `<WorkoutStatistics type="HKQuantityTypeIdentifierDistance${kind}" sum="${km}" unit="km"/>`,
  );
  const dates = `startDate="${appleDate(points[0]?.t)}" endDate="${appleDate(points.at(-1)?.t)}"`;
  const duration = `duration="${(points.length - 1) / 60}" durationUnit="min"`;
  return `<WorkoutActivity ${dates} ${duration}>${statistics.join('')}</WorkoutActivity>`;
}

export function healthRoute(name: string): string {
  return `<WorkoutRoute sourceName="Watch"><FileReference path="/workout-routes/${name}"/></WorkoutRoute>`;
}

export function inlineRoute(points: RoutePoint[]): string {
  const locations = points.map(
    ({ lat, lng, altM, t }) =>
      `<Location date="${appleDate(t)}" latitude="${lat}" longitude="${lng}" altitude="${altM}"/>`,
  );
  return `<WorkoutRoute>${locations.join('\n')}</WorkoutRoute>`;
}

export function healthWorkout(sport: string, time?: number, inside = '', totals = ''): string {
  const tag = `<Workout workoutActivityType="HKWorkoutActivityType${sport}" ${totals} startDate="${appleDate(time)}"`;
  return inside ? ` ${tag}>\n  ${inside}\n </Workout>\n` : ` ${tag}/>\n`;
}

export function healthExport(...elements: string[]): string {
  return HEALTH_EXPORT.start + elements.join('') + HEALTH_EXPORT.end;
}
