import type { FilterState } from '@running-routes/core/filters';
import { parseTypedDistance } from '@running-routes/core/units';
import { useState } from 'react';
import { useFigures, useText } from '../../i18n';

export type Bound = 'minM' | 'maxM';
export type Bounds = Pick<FilterState, Bound>;

interface Entry {
  typed: string;
  /** Undefined for an empty field, null for text that is no distance. */
  metres: number | undefined | null;
}

export interface TypedBounds {
  entries: Record<Bound, Entry>;
  problem: string | undefined;
  type(bound: Bound, typed: string): void;
  /** Fills both fields, as a preset or Reset does. */
  fill(bounds: Bounds): void;
}

/**
 * The two distance fields. A field that nobody types in keeps its exact metres, however its text
 * was rounded, so switching units never moves a bound. `onChange` hears only of valid ranges.
 */
export function useTypedBounds(initial: Bounds, onChange: (bounds: Bounds) => void): TypedBounds {
  const text = useText();
  const figures = useFigures();
  const entryOf = (metres: number | undefined): Entry => ({
    typed: metres === undefined ? '' : figures.bareDistance(metres),
    metres,
  });
  const entriesOf = ({ minM, maxM }: Bounds): TypedBounds['entries'] => ({
    minM: entryOf(minM),
    maxM: entryOf(maxM),
  });
  const [entries, setEntries] = useState(() => entriesOf(initial));

  const problemWith = ({ minM, maxM }: typeof entries): string | undefined => {
    if (minM.metres === null || maxM.metres === null) return text.filters.notADistance;
    return (minM.metres ?? 0) > (maxM.metres ?? Infinity) ? text.filters.minAboveMax : undefined;
  };

  return {
    entries,
    problem: problemWith(entries),
    type(bound, typed) {
      const metres = typed.trim() === '' ? undefined : parseTypedDistance(typed, figures.units);
      const next = { ...entries, [bound]: { typed, metres } };
      setEntries(next);
      if (problemWith(next)) return;
      onChange({ minM: next.minM.metres ?? undefined, maxM: next.maxM.metres ?? undefined });
    },
    fill(bounds) {
      setEntries(entriesOf(bounds));
      onChange({ minM: bounds.minM, maxM: bounds.maxM });
    },
  };
}
