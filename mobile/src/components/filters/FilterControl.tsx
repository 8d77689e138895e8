import { activeFilters, type FilterState } from '@running-routes/core/filters';
import { useCallback, type ReactElement } from 'react';
import { useText } from '../../i18n';
import { setFilters, useFilters, type FilterTab } from '../../stores/filters';
import { IconButton } from '../ui';
import { FilterSheet, type Matches } from './FilterSheet';

interface Props {
  tab: FilterTab;
  /** Null while the sheet is closed. The caller holds it, since only it can count the matches. */
  draft: FilterState | null;
  onDraftChange: (draft: FilterState | null) => void;
  matches: Matches | undefined;
}

/** The filter button, with its count of active filters, and the sheet that it opens. */
export function FilterControl({ tab, draft, onDraftChange, matches }: Props): ReactElement {
  const text = useText();
  const filters = useFilters(tab);
  const { length: active } = activeFilters(filters);
  const close = useCallback(() => onDraftChange(null), [onDraftChange]);
  return (
    <>
      <IconButton
        icon="options-outline"
        label={text.filters.open(active)}
        shape={tab === 'discover' ? 'tile' : 'round'}
        count={active}
        onPress={() => onDraftChange(filters)}
      />
      {draft && (
        <FilterSheet
          tab={tab}
          draft={draft}
          matches={matches}
          onChange={onDraftChange}
          onApply={() => {
            setFilters(tab, draft);
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
