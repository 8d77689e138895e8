import type { FilterState } from '@running-routes/core/filters';
import { useState, type ReactElement } from 'react';
import { useMatchingRuns } from '../../hooks/runList';
import type { Run } from '../../hooks/runs';
import { FilterControl } from '../filters';
import { FileImportSummary } from './FileImportSummary';

/** Holds the Filter Sheet's draft. An import's summary waits for the sheet to close. */
export function RunFilterControl({ runs }: { runs: readonly Run[] | undefined }): ReactElement {
  const [draft, setDraft] = useState<FilterState | null>(null);
  const matches = { count: useMatchingRuns(runs, draft).length, more: false };
  return (
    <>
      <FilterControl tab="runs" draft={draft} onDraftChange={setDraft} matches={matches} />
      {!draft && <FileImportSummary />}
    </>
  );
}
