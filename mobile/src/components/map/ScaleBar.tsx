import { bboxWidth, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@running-routes/core/geo';
import type { Bbox } from '@running-routes/core/geo';
import { metresToUnits, unitsToMetres } from '@running-routes/core/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFigures } from '../../i18n';
import { colours, mapColours, radius, space } from '../../theme';
import { Text } from '../ui';
import { drawnCentre } from './viewport';

const LONGEST = 96;

interface Props {
  view: Bbox;
  /** The map's width, and how much of its foot is covered, in points. */
  width: number;
  bottom: number;
}

/** The longest round distance that fits, in the user's units. */
export function ScaleBar({ view, width, bottom }: Props): ReactElement {
  const { units, distance } = useFigures();
  const metresPerLng = METRES_PER_DEGREE * Math.cos(drawnCentre(view).lat * RADIANS_PER_DEGREE);
  const metresPerPoint = (bboxWidth(view) * metresPerLng) / width;
  const longest = metresToUnits(LONGEST * metresPerPoint, units);
  const exponent = Math.floor(Math.log10(longest));
  const digit = [5, 2].find((step) => step * 10 ** exponent <= longest) ?? 1;
  const metres = unitsToMetres(digit * 10 ** exponent, units);
  return (
    <View aria-hidden testID="map-scale" style={[styles.scale, { bottom: bottom + space.md }]}>
      <Text variant="caption" colour={colours.mutedText}>
        {distance(metres, Math.max(0, -exponent))}
      </Text>
      <View style={[styles.bar, { width: metres / metresPerPoint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Its ground mutes a place's name that lies under it, and lets a route show through.
  scale: {
    position: 'absolute',
    left: space.gutter,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: mapColours.scaleGround,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colours.mutedText },
});
