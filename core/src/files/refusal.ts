import {
  IMPORT_LIMITS,
  skipped,
  type ImportLimit,
  type SkipCause,
  type SkippedRecording,
} from '../runs';

/** Stops reading a file, for a reason that the user is told. */
export class Refusal extends Error {
  readonly outcome: SkippedRecording;

  constructor(cause: SkipCause, detail?: string) {
    const outcome = skipped(cause, detail);
    super(outcome.message);
    this.outcome = outcome;
  }
}

export function damaged(detail: string): Refusal {
  return new Refusal({ kind: 'damaged' }, detail);
}

export function checkLimit(limit: ImportLimit, amount: number): void {
  if (amount > IMPORT_LIMITS[limit]) throw new Refusal({ kind: 'over_limit', limit });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Anything else that is thrown comes from a parser that choked on the bytes. */
export function outcomeOfError(error: unknown): SkippedRecording {
  return (error instanceof Refusal ? error : damaged(messageOf(error))).outcome;
}
