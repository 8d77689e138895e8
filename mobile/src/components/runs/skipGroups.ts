import type { SkipCause } from '@running-routes/core/runs';
import type { SkippedFile } from '../../device/files/importFiles';
import type { Catalogue } from '../../i18n';

export interface SkipGroup {
  reason: string;
  files: string[];
}

function reasonFor(cause: SkipCause, text: Catalogue['fileImport']): string {
  switch (cause.kind) {
    case 'other_sport':
      return text.sports[cause.sport];
    case 'too_fast':
      return text.tooFast;
    case 'over_limit':
      return text.limits[cause.limit];
    default:
      return text.causes[cause.kind];
  }
}

/** By reason, the rarest first: one damaged file matters more than an export's 900 walks. */
export function skipGroups(
  skipped: readonly SkippedFile[],
  text: Catalogue['fileImport'],
): SkipGroup[] {
  const groups = new Map<string, SkipGroup>();
  for (const { file, cause } of skipped) {
    const reason = reasonFor(cause, text);
    const group = groups.get(reason) ?? { reason, files: [] };
    group.files.push(file);
    groups.set(reason, group);
  }
  return [...groups.values()].sort((a, b) => a.files.length - b.files.length);
}
