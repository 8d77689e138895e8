import { randomBytes } from 'node:crypto';
import type { RouteUpload } from '@running-routes/core/contract';
import { sampleLine, type SampleLineOptions } from '@running-routes/core/samples';

export const HAMBURG = { lat: 53.552, lng: 9.935 };

export type UploadOptions = Partial<RouteUpload & SampleLineOptions>;

/** A valid `POST /routes` body for a new run: by default a 5 km loop in Hamburg. */
export function anUpload(options: UploadOptions = {}): RouteUpload {
  const { title = 'River loop', description, placeName, isLoop = true } = options;
  return {
    title,
    description,
    placeName,
    isLoop,
    workoutHash: options.workoutHash ?? randomBytes(32).toString('hex'),
    points:
      options.points ?? sampleLine({ seed: 1, start: HAMBURG, lengthM: 5000, isLoop, ...options }),
  };
}
