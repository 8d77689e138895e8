import {
  activeFilters,
  presetRange,
  withoutFilter,
  type FilterName,
  type FilterState,
} from '@running-routes/core/filters';
import type { Units } from '@running-routes/core/units';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFigures, useText, type Catalogue } from '../../i18n';
import { setFilters, useFilters, type FilterTab } from '../../stores/filters';
import { BAR_FONT_SCALE, space } from '../../theme';
import { Chip } from '../ui';
import { filterLabel } from './filterLabel';

const GOOD_RATING = 4;

interface Shortcut {
  name: FilterName;
  label: string;
  change: Partial<FilterState>;
}

/** What a runner in a strange city asks for most, one tap each. */
function discoverShortcuts(text: Catalogue, units: Units): Shortcut[] {
  const rating = text.filters.ratingChip(GOOD_RATING);
  return [
    { name: 'loop', label: text.common.loop, change: { loopOnly: true } },
    { name: 'rating', label: rating, change: { minRating: GOOD_RATING } },
    ...(['short', 'medium'] as const).map((preset) => ({
      name: 'distance' as const,
      label: text.filters.presets[units][preset],
      change: presetRange(preset, units),
    })),
  ];
}

/** The active filters, each removable. The row runs from edge to edge and brings its own gutter. */
export function FilterChips({ tab }: { tab: FilterTab }): ReactElement | null {
  const text = useText();
  const figures = useFigures();
  const filters = useFilters(tab);
  const active = activeFilters(filters);
  const shortcuts = tab === 'discover' ? discoverShortcuts(text, figures.units) : [];
  const row = useRef<ScrollView>(null);
  // Back to the left, where a newly active filter has gone.
  useEffect(() => row.current?.scrollTo({ x: 0, animated: false }), [active.length]);
  if (active.length + shortcuts.length === 0) return null;

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {active.map((name) => {
        const label = filterLabel(name, filters, text, figures);
        return (
          <Chip
            key={name}
            label={label}
            aria-label={text.filters.remove(label)}
            selected
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            trailingIcon="close"
            onPress={() => setFilters(tab, withoutFilter(filters, name))}
          />
        );
      })}
      {shortcuts
        .filter(({ name }) => !active.includes(name))
        .map(({ label, change }) => (
          <Chip
            key={label}
            label={label}
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            onPress={() => setFilters(tab, { ...filters, ...change })}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
