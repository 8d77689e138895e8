import type { FilterState } from '@running-routes/core/filters';
import { useState, type ReactElement } from 'react';
import { useDraftMatches } from '../../hooks/discover';
import type { Area } from '../../stores/discoverArea';
import { FilterControl } from '../filters';

/** Holds the Filter Sheet's draft, so that editing it redraws neither the map nor the list. */
export function RouteFilterControl({ area }: { area: Area }): ReactElement {
  const [draft, setDraft] = useState<FilterState | null>(null);
  const matches = useDraftMatches(area, draft);
  return <FilterControl tab="discover" draft={draft} onDraftChange={setDraft} matches={matches} />;
}
