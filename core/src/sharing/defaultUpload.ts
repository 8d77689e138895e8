import { ERROR_MESSAGES, type RouteUpload } from '../contract';
import type { ImportedRun } from '../runs';
import type { SecretShift } from './privacyTrim';
import { publishLine } from './publishLine';

/** The `POST /routes` body for a run when nothing is typed or switched, or why there is none. */
export function defaultUpload(
  { facts, points }: Pick<ImportedRun, 'facts' | 'points'>,
  shift: SecretShift,
): { upload: RouteUpload } | { uploadError: string } {
  const line = publishLine(points, shift);
  if (line.refusal) return { uploadError: ERROR_MESSAGES[line.refusal] };
  const { isLoop, workoutHash } = facts;
  // Not the recording's own title: watches put the date, the time or the street into it.
  const title = isLoop ? 'Running loop' : 'Running route';
  return { upload: { title, isLoop, workoutHash, points: line.points } };
}
