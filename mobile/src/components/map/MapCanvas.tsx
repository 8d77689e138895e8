import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { config } from '../../config';
import { PhoneMap } from './PhoneMap';
import { SketchMap } from './SketchMap';
import type { MapProps } from './types';

/** The app's one map. It fills its parent. */
export function MapCanvas(props: MapProps): ReactElement {
  // Google Maps crashes the app when it is mounted without a key.
  const lacksKey = Platform.OS === 'android' && !config.hasAndroidMapKey;
  return lacksKey ? <SketchMap {...props} /> : <PhoneMap {...props} />;
}
