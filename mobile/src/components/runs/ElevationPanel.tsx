import type { RoutePoint } from '@running-routes/core/geo';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFigures, useText } from '../../i18n';
import { colours, kindColours, space, type Kind } from '../../theme';
import { Fact, Panel, Text } from '../ui';
import { CHART, elevationChart } from './elevationChart';

interface Props {
  points: readonly RoutePoint[];
  kind: Kind;
  elevationGainM: number | null;
}

/** Nothing for a route that has neither altitudes nor a stated ascent. */
export const ElevationPanel = memo(function ElevationPanel(props: Props): ReactElement | null {
  const { points, kind, elevationGainM } = props;
  const text = useText().runs;
  const { height } = useFigures();
  const chart = useMemo(() => elevationChart(points), [points]);
  if (!chart && elevationGainM === null) return null;

  const colour = kindColours[kind].line;
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" bold>
          {text.elevation}
        </Text>
        {elevationGainM !== null && (
          <Fact icon="trending-up">{text.climb(height(elevationGainM))}</Fact>
        )}
      </View>
      {chart && (
        <>
          <View aria-hidden testID="elevation-profile">
            <Svg
              width="100%"
              height={CHART.height}
              viewBox={`0 0 ${CHART.width} ${CHART.height}`}
              preserveAspectRatio="none"
            >
              <Path d={chart.area} fill={colour} fillOpacity={0.2} />
              <Path
                d={chart.line}
                fill="none"
                stroke={colour}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          <Text variant="caption" colour={colours.mutedText}>
            {text.altitudeRange(height(chart.lowestM), height(chart.highestM))}
          </Text>
        </>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
