import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../device/connectivity';
import { mapColours } from '../../theme';
import { SketchMap } from './SketchMap';
import type { MapProps } from './types';
import { useSize } from './useSize';

type BrowserMapModule = typeof import('./browser/BrowserMap');

let loaded: BrowserMapModule | undefined;

/** MapLibre is as large as the rest of the app, so it is fetched when a map is first shown. */
function useBrowserMap(): BrowserMapModule | 'loading' | 'missing' {
  const isOnline = useIsOnline();
  const [state, setState] = useState<ReturnType<typeof useBrowserMap>>(loaded ?? 'loading');
  useEffect(() => {
    if (!isOnline) return;
    import('./browser/BrowserMap').then(
      (module) => setState((loaded = module)),
      () => setState('missing'),
    );
  }, [isOnline]);
  return state === 'loading' && !isOnline ? 'missing' : state;
}

/** The app's one map. It fills its parent. */
export function MapCanvas(props: MapProps): ReactElement {
  const module = useBrowserMap();
  const [size, measure] = useSize();
  const [lacksWebGl, setLacksWebGl] = useState(false);
  return (
    <View onLayout={measure} style={styles.ground}>
      {module === 'missing' || lacksWebGl ? (
        <SketchMap {...props} />
      ) : (
        module !== 'loading' &&
        size && <module.BrowserMap {...props} size={size} onUnsupported={setLacksWebGl} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: mapColours.land } });
