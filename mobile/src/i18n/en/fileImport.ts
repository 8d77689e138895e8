import type { ImportLimit, OtherSport, SkipCause } from '@running-routes/core/runs';

type PlainCause = Exclude<SkipCause['kind'], 'other_sport' | 'too_fast' | 'over_limit'>;

export const fileImport = {
  action: 'Import files',
  readingFile: (position: string, total: string) => `Reading file ${position} of ${total}`,
  importedSoFar: (count: string) => `${count} imported`,
  stop: 'Stop',
  finished: 'Import finished',
  stopped: 'Import stopped',
  imported: 'Imported',
  alreadyThere: 'Already there',
  skipped: 'Skipped',
  andMore: (count: string) => `and ${count} more`,
  done: 'Done',

  causes: {
    no_gps: 'No GPS route was recorded',
    route_file_missing: "The workout's route file is missing. Import the whole export.zip.",
    nothing_inside: 'There is no recording in it',
    not_a_recording: 'Not a GPX, TCX or FIT recording, or a zip of them',
    damaged: 'The file is damaged or cut short',
    unsupported_archive: 'The zip has a password or an unusual compression. Unpack it first.',
    cannot_open: 'The file could not be opened',
  } satisfies Record<PlainCause, string>,
  sports: {
    cycling: 'Cycling, not a run',
    walking: 'Walking, not a run',
    hiking: 'Hiking, not a run',
    swimming: 'Swimming, not a run',
    skiing: 'Skiing, not a run',
    other: 'Another sport, not a run',
  } satisfies Record<OtherSport, string>,
  tooFast: 'No sport is named, and it is too fast for a run',
  limits: {
    recording: 'The recording is larger than 100 MB',
    points: 'The recording has more than 500,000 points',
    archive: 'The archive is larger than 4 GB',
    healthExport: 'The Apple Health export is larger than 20 GB',
  } satisfies Record<ImportLimit, string>,
};
