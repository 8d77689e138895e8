import type { FilterState } from '@running-routes/core/filters';
import type { ReactElement } from 'react';
import { useText } from '../../i18n';
import { DEFAULT_FILTERS, type FilterTab } from '../../stores/filters';
import {
  ButtonPair,
  ChipChoice,
  choicesFrom,
  Field,
  Select,
  Sheet,
  StarPicker,
  SwitchRow,
} from '../ui';
import { DayInput } from './DayInput';
import { DistanceField } from './DistanceField';
import { sortingChoice } from './sortings';
import { useTypedBounds } from './useTypedBounds';

const HEIGHTS: Record<FilterTab, number> = { runs: 790, discover: 660 };

/** How many results a draft would give. */
export interface Matches {
  count: number;
  more: boolean;
}

interface Props {
  tab: FilterTab;
  draft: FilterState;
  matches: Matches | undefined;
  onChange: (draft: FilterState) => void;
  onApply: () => void;
  onClose: () => void;
}

export function FilterSheet({
  tab,
  draft,
  matches,
  onChange,
  onApply,
  onClose,
}: Props): ReactElement {
  const text = useText();
  const words = text.filters;
  const edit = (change: Partial<FilterState>): void => onChange({ ...draft, ...change });
  const bounds = useTypedBounds(draft, edit);
  const datesProblem =
    draft.from && draft.to && draft.from > draft.to ? words.fromAfterTo : undefined;
  const isValid = !bounds.problem && !datesProblem;
  const count = isValid && matches ? ` (${matches.count}${matches.more ? '+' : ''})` : '';

  const reset = (): void => {
    bounds.fill({});
    onChange(DEFAULT_FILTERS[tab]);
  };

  return (
    <Sheet
      title={words.title[tab]}
      height={HEIGHTS[tab]}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: words.reset, onPress: reset }}
          primary={{ label: words.apply + count, onPress: onApply, disabled: !isValid }}
        />
      }
    >
      <DistanceField bounds={bounds} />
      {tab === 'discover' ? (
        <Field label={words.minRating}>
          <StarPicker
            label={words.minRating}
            starLabel={words.starsAndUp}
            value={draft.minRating ?? null}
            onChange={(stars) => edit({ minRating: stars ?? undefined })}
          />
        </Field>
      ) : (
        <>
          <SwitchRow
            label={words.favouritesOnly}
            value={draft.favouritesOnly}
            onChange={(favouritesOnly) => edit({ favouritesOnly })}
          />
          <Field label={words.dates} error={datesProblem}>
            <DayInput label={words.from} day={draft.from} onChange={(from) => edit({ from })} />
            <DayInput label={words.to} day={draft.to} onChange={(to) => edit({ to })} />
          </Field>
        </>
      )}
      <Field label={words.terrain}>
        <ChipChoice
          label={words.terrain}
          choices={[{ value: undefined, label: words.any }, ...choicesFrom(words.terrains)]}
          value={draft.terrain}
          onChange={(terrain) => edit({ terrain })}
        />
      </Field>
      <SwitchRow
        label={words.loopsOnly}
        value={draft.loopOnly}
        onChange={(loopOnly) => edit({ loopOnly })}
      />
      <Field label={words.sortBy}>
        <Select {...sortingChoice(tab, draft, onChange, text)} />
      </Field>
    </Sheet>
  );
}
