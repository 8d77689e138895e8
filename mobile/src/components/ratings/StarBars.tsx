import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFigures, useText } from '../../i18n';
import { colours, radius, space } from '../../theme';
import { Text } from '../ui';

/** The share of ratings with each number of stars, five on top. Needs at least one rating. */
export function StarBars({ starCounts }: { starCounts: number[] }): ReactElement {
  const { ratings } = useText();
  const figures = useFigures();
  const total = starCounts.reduce((sum, count) => sum + count);
  const rows = starCounts.map((count, index) => ({ count, stars: index + 1 })).reverse();
  return (
    <View style={styles.bars}>
      {rows.map(({ count, stars }) => (
        <View
          key={stars}
          accessible
          role="img"
          aria-label={`${ratings.stars(stars)}: ${ratings.count(count)}`}
          style={styles.row}
        >
          <Text variant="caption">{stars}</Text>
          <View style={styles.track}>
            <View style={[styles.bar, { flex: count / total }]} />
          </View>
          <Text variant="caption" style={styles.count}>
            {figures.number(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colours.input,
  },
  bar: { borderRadius: radius.round, backgroundColor: colours.amber },
  count: { minWidth: 28, textAlign: 'right' },
});
