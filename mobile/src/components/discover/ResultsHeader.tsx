import type { FilterState } from '@running-routes/core/filters';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { FoundRoutes } from '../../hooks/discover';
import { useFigures, useText } from '../../i18n';
import { NEARBY_RADIUS_M, showsWorldsBest } from '../../stores/discoverArea';
import { BAR_FONT_SCALE, colours, CONTROL_HEIGHT, space } from '../../theme';
import { SortMenu } from '../filters';
import { isCramped, Text } from '../ui';

interface Props {
  found: FoundRoutes;
  filters: FilterState;
}

/** How many routes were found, where, and in what order. */
export function ResultsHeader({ found, filters }: Props): ReactElement {
  const { results, area, status } = found;
  const text = useText().discover;
  const figures = useFigures();
  const isWorldsBest = showsWorldsBest(area, filters);
  const count = results?.routes.length;

  const title = (): string => {
    if (status === 'searching' && !count) return text.searching;
    if (count === undefined) return text.list;
    if (isWorldsBest) return text.worldwide;
    return results?.more ? text.moreThan(count) : text.count(count);
  };
  return (
    <View style={styles.row}>
      <View style={styles.summary} aria-live="polite">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {title()}
        </Text>
        {area.kind === 'nearby' && !isCramped() && (
          <Text variant="small" colour={colours.mutedText} maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {text.within(figures.distance(NEARBY_RADIUS_M, 0))}
          </Text>
        )}
        {status === 'searching' && <ActivityIndicator aria-hidden color={colours.link} />}
      </View>
      {!isWorldsBest && <SortMenu tab="discover" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
