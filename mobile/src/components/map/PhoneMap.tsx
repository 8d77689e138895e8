import { splitAtGaps, type LatLng } from '@running-routes/core/geo';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng as Coordinate } from 'react-native-maps';
import { mapColours } from '../../theme';
import { PinFace } from './PinFace';
import { fromRegion, toRegion } from './region';
import { UNCOVERED, type MapLine, type MapPin, type MapProps } from './types';
import { useSize } from './useSize';

const MOVE_MS = 400;
/** How long after the app has moved the map its coming to rest is still put down to the app. */
const SETTLE_MS = 1200;
const PIN_DRAWN_MS = 500;
const CENTRED = { x: 0.5, y: 0.5 };

function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

function PhonePin({ pin, zIndex }: { pin: MapPin; zIndex: number }): ReactElement {
  // Android redraws a marker on every frame for as long as it tracks changes.
  const look = [pin.colour, pin.size, pin.number].join();
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), PIN_DRAWN_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker
      coordinate={toCoordinate(pin.position)}
      anchor={CENTRED}
      zIndex={zIndex}
      tracksViewChanges={look !== drawnLook}
      accessible
      accessibilityRole={pin.onPress ? 'button' : 'image'}
      accessibilityLabel={pin.label}
      accessibilityState={{ selected: pin.selected }}
      onPress={pin.onPress}
    >
      <PinFace pin={pin} />
    </Marker>
  );
}

const PhoneLines = memo(function PhoneLines(props: Pick<MapProps, 'lines' | 'onLinePress'>) {
  const { lines, onLinePress } = props;
  const draw = ({ id, points, colour, width, dashed }: MapLine, zIndex: number): ReactElement[] =>
    splitAtGaps(points).map((stretch, index) => (
      <Polyline
        // Apple Maps ignores zIndex and draws the newest line on top, so a restyled one is made anew.
        key={[id, index, width].join()}
        coordinates={stretch.map(toCoordinate)}
        strokeColor={colour}
        strokeWidth={width}
        lineDashPattern={dashed ? [6, 8] : undefined}
        zIndex={zIndex}
        tappable={!!onLinePress}
        onPress={() => onLinePress?.(id)}
      />
    ));
  return lines.flatMap(draw);
});

/** Apple Maps on iOS and Google Maps on Android. */
export function PhoneMap(props: MapProps): ReactElement {
  const { label, frame, cover = UNCOVERED, lines, pins, circles = [], still } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(frame));
  const [isReady, setReady] = useState(false);
  const [size, measure] = useSize();
  // Android throws when it is asked to move before it has loaded and has a size.
  const canMove = isReady && !!size;

  // Apple Maps never says that a move was a gesture, so any move that is not ours counts as one.
  const ownMoveUntil = useRef(Infinity);
  useEffect(() => {
    if (canMove) ownMoveUntil.current = Date.now() + SETTLE_MS;
  }, [canMove, frame, size, cover]);
  useEffect(() => {
    if (canMove) map.current?.animateToRegion(toRegion(frame), still ? 0 : MOVE_MS);
  }, [canMove, frame, still]);

  return (
    <View
      testID="map-frame"
      onLayout={measure}
      onTouchMove={() => (ownMoveUntil.current = 0)}
      style={[styles.fill, still && styles.still]}
    >
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={styles.fill}
        initialRegion={initialRegion}
        mapPadding={{ ...cover, left: 0, right: 0 }}
        userInterfaceStyle="dark"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(region, { isGesture }) =>
          props.onViewChange?.(fromRegion(region), isGesture || Date.now() > ownMoveUntil.current)
        }
      >
        {circles.map(({ centre, radiusM }, index) => (
          <Circle
            key={index}
            center={toCoordinate(centre)}
            radius={radiusM}
            fillColor={mapColours.hiddenArea}
            strokeColor={mapColours.hiddenArea}
          />
        ))}
        <PhoneLines lines={lines} onLinePress={props.onLinePress} />
        {pins.map((pin, index) => (
          <PhonePin key={pin.id} pin={pin} zIndex={lines.length + index} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: mapColours.land },
  still: { pointerEvents: 'none' },
});
