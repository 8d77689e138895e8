import type { FullRoute } from '@running-routes/core/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/account';
import { useFigures, useText } from '../../i18n';
import { colours, CONTROL_HEIGHT, space, typography } from '../../theme';
import { Button, Fact, Panel, StarPicker, Text } from '../ui';
import { StarBars } from './StarBars';

interface Props {
  route: FullRoute;
  onRate: (stars: number | null) => void;
}

/** What others gave a route and, unless it is the user's own, their stars. */
export function Ratings({ route, onRate }: Props): ReactElement {
  const { ratings } = useText();
  const figures = useFigures();
  const canRate = useAccount().id !== route.ownerId;
  const isRated = route.ratingCount > 0;
  return (
    <Panel>
      <View style={styles.row}>
        <Text role="heading" bold>
          {ratings.label}
        </Text>
        <Fact icon={isRated ? 'star' : undefined} iconColour={colours.amber}>
          {isRated
            ? `${figures.number(route.ratingAvg, 1)} · ${ratings.count(route.ratingCount)}`
            : ratings.notRated}
        </Fact>
      </View>
      {canRate && (
        <View style={styles.mine}>
          <StarPicker
            label={ratings.yours}
            starLabel={ratings.stars}
            value={route.myRating}
            onChange={onRate}
          />
          {route.myRating === null ? (
            <Text variant="small" centred colour={colours.mutedText} style={styles.invitation}>
              {ratings.invitation}
            </Text>
          ) : (
            <Button variant="link" label={ratings.remove} onPress={() => onRate(null)} />
          )}
        </View>
      )}
      {isRated && <StarBars starCounts={route.starCounts} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  mine: { alignItems: 'center' },
  // As tall as the button that replaces it, so that nothing jumps under the thumb.
  invitation: { paddingVertical: (CONTROL_HEIGHT - typography.small.lineHeight) / 2 },
});
