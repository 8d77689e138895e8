/** Bytes, except for `points`. */
export const IMPORT_LIMITS = {
  /** One recording, after unpacking. */
  recording: 100 * 2 ** 20,
  points: 500_000,
  archive: 4 * 2 ** 30,
  /** Apple Health's `export.xml`. */
  healthExport: 20 * 2 ** 30,
} as const;
export type ImportLimit = keyof typeof IMPORT_LIMITS;

export type OtherSport = 'cycling' | 'walking' | 'hiking' | 'swimming' | 'skiing' | 'other';

/** Why something was skipped, finely enough for the app to say it in the user's language. */
export type SkipCause =
  | { kind: 'other_sport'; sport: OtherSport }
  /** It names no sport, and no one has run that far that fast. */
  | { kind: 'too_fast'; kmPerHour: number }
  /** Fewer than two positions, as on a treadmill. */
  | { kind: 'no_gps' }
  /** An Apple Health workout whose route file did not come with it. */
  | { kind: 'route_file_missing' }
  /** An archive or an export with no recording in it. */
  | { kind: 'nothing_inside' }
  | { kind: 'not_a_recording' }
  | { kind: 'damaged' }
  /** Password-protected, or packed with something other than Deflate. */
  | { kind: 'unsupported_archive' }
  /** The system would not hand over the file's bytes. */
  | { kind: 'cannot_open' }
  | { kind: 'over_limit'; limit: ImportLimit };

export type SkipReason = 'not_a_run' | 'no_route' | 'unreadable' | 'too_large';

export interface SkippedRecording {
  status: 'skipped';
  reason: SkipReason;
  cause: SkipCause;
  /** English, and names the cause. */
  message: string;
}

const LIMIT_MESSAGES: Record<ImportLimit, string> = {
  recording: 'The recording is larger than 100 MB.',
  points: 'The recording has more than 500,000 points.',
  archive: 'The archive is larger than 4 GB.',
  healthExport: 'The Apple Health export is larger than 20 GB.',
};

function explain(cause: SkipCause): [SkipReason, string] {
  switch (cause.kind) {
    case 'other_sport':
      return [
        'not_a_run',
        `This is ${cause.sport === 'other' ? 'another sport' : cause.sport}, not a run.`,
      ];
    case 'too_fast':
      return [
        'not_a_run',
        `No sport is named, and ${cause.kmPerHour} km/h is too fast for a run of this length.`,
      ];
    case 'no_gps':
      return ['no_route', 'There is no GPS route: fewer than 2 positions were recorded.'];
    case 'route_file_missing':
      return ['no_route', "The workout's route file is missing. Import the whole export.zip."];
    case 'nothing_inside':
      return ['no_route', 'There is no recording in it.'];
    case 'not_a_recording':
      return ['unreadable', 'This is not a GPX, TCX or FIT recording, or a zip of them.'];
    case 'damaged':
      return ['unreadable', 'The file is damaged or cut short.'];
    case 'unsupported_archive':
      return ['unreadable', 'The zip has a password or an unusual compression. Unpack it first.'];
    case 'cannot_open':
      return ['unreadable', 'The file could not be opened.'];
    case 'over_limit':
      return ['too_large', LIMIT_MESSAGES[cause.limit]];
  }
}

/** `detail` is added to the English message, such as where a file is damaged. */
export function skipped(cause: SkipCause, detail?: string): SkippedRecording {
  const [reason, message] = explain(cause);
  const details = detail ? ` (${detail.replace(/\.$/, '')}).` : '.';
  return { status: 'skipped', reason, cause, message: message.slice(0, -1) + details };
}
