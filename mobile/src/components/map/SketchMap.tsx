import { moveBy, splitAtGaps, type LatLng } from '@running-routes/core/geo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { mapColours, TOUCH_TARGET } from '../../theme';
import { Pin } from './PinFace';
import { ScaleBar } from './ScaleBar';
import { UNCOVERED, type MapProps } from './types';
import { useSize } from './useSize';
import { projection, uncovered, viewOf, type Size } from './viewport';

function Drawing(props: MapProps & { size: Size }): ReactElement {
  const { frame, cover = UNCOVERED, lines, pins, circles = [], size } = props;
  const open = uncovered(size, cover);
  const project = projection(frame, open);
  const place = (position: LatLng): [x: number, y: number] => {
    const { x, y } = project(position);
    return [x, y + cover.top];
  };
  return (
    <>
      <Svg width={size.width} height={size.height} aria-hidden>
        {circles.map(({ centre, radiusM }, index) => {
          const [x, y] = place(centre);
          const [edge] = place(moveBy(centre, { eastM: radiusM, northM: 0 }));
          return <Circle key={index} cx={x} cy={y} r={edge - x} fill={mapColours.hiddenArea} />;
        })}
        {lines.map(({ id, points, colour, width, dashed }) => (
          <Path
            key={id}
            d={splitAtGaps(points)
              .map((stretch) => `M${stretch.map(place).join('L')}`)
              .join('')}
            fill="none"
            stroke={colour}
            strokeWidth={width}
            strokeDasharray={dashed ? [4, 4] : undefined}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <ScaleBar
        view={viewOf(frame, open)}
        width={size.width}
        bottom={props.footing ?? cover.bottom}
      />
      {pins.map((pin) => {
        const [left, top] = place(pin.position);
        return (
          <View key={pin.id} style={[styles.pin, { left, top }]}>
            <Pin pin={pin} />
          </View>
        );
      })}
    </>
  );
}

/** The lines and pins on a plain ground, for where no real map can be shown. It can't be moved. */
export function SketchMap(props: MapProps): ReactElement {
  const [size, measure] = useSize();
  return (
    <View role="region" aria-label={props.label} onLayout={measure} style={styles.ground}>
      {size && <Drawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: mapColours.land },
  pin: { position: 'absolute', margin: -TOUCH_TARGET / 2, pointerEvents: 'box-none' },
});
