import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

/** Every region that the app has moved a map to, oldest first. */
export const mapMoves: Region[] = [];

/** Stands in for react-native-maps. Like Apple Maps, it reports the app's own moves too. */
export default function MapView({ ref, ...props }: MapViewProps & { ref?: Ref<unknown> }) {
  const { onMapReady, onRegionChangeComplete } = props;
  useImperativeHandle(ref, () => ({
    animateToRegion(region: Region) {
      mapMoves.push(region);
      onRegionChangeComplete?.(region, { isGesture: false });
    },
  }));
  useEffect(() => onMapReady?.(), []);
  return <View testID="map" {...props} />;
}

export const Marker = (props: object) => <View testID="marker" {...props} />;
export const Polyline = (props: object) => <View testID="polyline" {...props} />;
export const Circle = (props: object) => <View testID="circle" {...props} />;
