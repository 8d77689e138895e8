import { readFit } from './fit';
import { isFit } from './fitBatches';
import { gpxReader } from './gpx';
import { gunzipped, isGzip } from './inflate';
import { tcxReader } from './tcx';
import type { Workout } from './workout';
import { readXml, type XmlReader } from './xml';

function readerFor(root: string): XmlReader<Workout[]> | undefined {
  if (root === 'gpx') return gpxReader();
  return root === 'TrainingCenterDatabase' ? tcxReader() : undefined;
}

/** The workouts in a GPX, TCX or FIT file, gzipped or not. The bytes tell which, never the name. */
export async function readWorkouts(file: Uint8Array): Promise<Workout[]> {
  const bytes = isGzip(file) ? await gunzipped(file) : file;
  return isFit(bytes) ? readFit(bytes) : readXml(bytes, readerFor);
}
