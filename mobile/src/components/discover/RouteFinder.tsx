import { useNavigation } from '@react-navigation/native';
import { bboxCentre, type Bbox } from '@running-routes/core/geo';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { viewOf } from '../map/viewport';
import { Results } from './Results';
import type { SheetStop } from './ResultsSheet';
import { RouteFilterControl } from './RouteFilterControl';
import { SearchLayer } from './SearchLayer';
import { useDiscoverLayout } from './useDiscoverLayout';
import { useExploration } from './useExploration';

/** Discover once it is unlocked. It knows where the user looks, and `Results` what is there. */
export function RouteFinder(): ReactElement {
  const navigation = useNavigation();
  const [layout, measure] = useDiscoverLayout();
  const explorer = useExploration();
  const { state, move } = explorer;
  const [stop, setStop] = useState<SheetStop>('half');
  const [isSearchOpen, setSearchOpen] = useState(false);

  const openRoute = useCallback(
    (routeId: string) => {
      move({ type: 'select', routeId });
      navigation.navigate('SharedRoute', { routeId });
    },
    [move, navigation],
  );
  const goTo = useCallback(
    (frame: Bbox, placeName?: string) => {
      move({ type: 'search', bbox: viewOf(frame, layout.open), frame, placeName });
      setStop('half');
    },
    [move, layout.open],
  );

  const search = (
    <SearchLayer
      isOpen={isSearchOpen}
      onOpenChange={setSearchOpen}
      placeName={state.placeName}
      near={state.area.kind === 'world' ? undefined : bboxCentre(state.view)}
      filterControl={<RouteFilterControl area={state.area} />}
      onPlace={(name, bbox) => goTo(bbox, name)}
      onRoute={openRoute}
    />
  );
  return (
    <View style={styles.fill} onLayout={measure}>
      <Results
        explorer={explorer}
        layout={layout}
        search={search}
        isCovered={isSearchOpen}
        stop={stop}
        onStopChange={setStop}
        onGoTo={goTo}
        onOpen={openRoute}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
