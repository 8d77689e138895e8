import { useNavigation } from '@react-navigation/native';
import type { RouteSummary } from '@running-routes/core/contract';
import { bboxCentre, decodePreview, type Bbox } from '@running-routes/core/geo';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocked, useFoundRoutes } from '../../hooks/discover';
import { useFilters } from '../../stores/filters';
import { extendedDown, frameAround, viewOf } from '../map/viewport';
import { LockPanel } from './LockPanel';
import { MapButtons } from './MapButtons';
import { ResultsHeader } from './ResultsHeader';
import { ResultsList, type ResultsListHandle } from './ResultsList';
import { ResultsMap } from './ResultsMap';
import { ResultsSheet, type SheetStop } from './ResultsSheet';
import { RouteFilterControl } from './RouteFilterControl';
import { SearchLayer } from './SearchLayer';
import { useDiscoverLayout } from './useDiscoverLayout';
import { useExploration } from './useExploration';

const NO_ROUTES: RouteSummary[] = [];

/** Discover once it is unlocked: the search bar, the map and the list, kept in step. */
export function RouteFinder(): ReactElement {
  const navigation = useNavigation();
  const [{ heights, cover, open }, measure] = useDiscoverLayout();
  const { state, move, isLocating, goToUser } = useExploration();
  const filters = useFilters('discover');
  const found = useFoundRoutes(state.area, filters);
  const [stop, setStop] = useState<SheetStop>('half');
  const [isSearchOpen, setSearchOpen] = useState(false);
  const list = useRef<ResultsListHandle>(null);

  const routes = found.results?.routes ?? NO_ROUTES;
  // The list answers first; a hundred lines and pins follow without holding it up.
  const mappedRoutes = useDeferredValue(routes);
  const isFound = found.status === 'found';
  useEffect(() => {
    if (isFound) move({ type: 'found', routes });
  }, [isFound, routes, state.area, move]);
  useEffect(() => list.current?.scrollToTop(), [state.area, filters]);

  const openRoute = useCallback(
    ({ id: routeId }: Pick<RouteSummary, 'id'>) => {
      move({ type: 'select', routeId });
      navigation.navigate('SharedRoute', { routeId });
    },
    [move, navigation],
  );
  const select = useCallback(
    (routeId: string, frame?: Bbox) => {
      move({ type: 'select', routeId, frame });
      setStop('half');
      list.current?.scrollToRoute(routeId);
    },
    [move],
  );
  const showOnMap = useCallback(
    ({ id, preview }: RouteSummary) => select(id, frameAround(decodePreview(preview))),
    [select],
  );
  const goTo = useCallback(
    (frame: Bbox, placeName?: string) => {
      move({ type: 'search', bbox: viewOf(frame, open), frame, placeName });
      setStop('half');
    },
    [move, open],
  );
  const hasUnlisted = useDeferredValue(
    isFound && (found.results?.more || state.area.kind === 'world'),
  );
  const zoomIn = useCallback(
    (frame: Bbox) => {
      if (hasUnlisted) goTo(frame);
      else move({ type: 'select', routeId: undefined, frame });
    },
    [hasUnlisted, goTo, move],
  );
  const noteView = useCallback(
    (view: Bbox, byUser: boolean) => move({ type: 'mapMoved', view, byUser }),
    [move],
  );
  const sheetHeight = stop === 'low' ? heights.low : heights.half;
  const searchThisArea = (): void =>
    move({ type: 'search', bbox: extendedDown(state.view, open, heights.half - sheetHeight) });

  if (isLocked(found)) return <LockPanel />;
  // `inert` keeps a browser's keyboard out of what the suggestions cover.
  const covered = isSearchOpen && { 'aria-hidden': true, inert: true };
  return (
    <View style={styles.fill} onLayout={measure}>
      <SearchLayer
        isOpen={isSearchOpen}
        onOpenChange={setSearchOpen}
        placeName={state.placeName}
        near={state.area.kind === 'world' ? undefined : bboxCentre(state.view)}
        filterControl={<RouteFilterControl area={state.area} />}
        onPlace={(name, bbox) => goTo(bbox, name)}
        onRoute={(id) => openRoute({ id })}
      />
      <View style={styles.fill} {...covered}>
        <ResultsMap
          state={state}
          routes={mappedRoutes}
          cover={cover}
          sheetHeight={sheetHeight}
          open={open}
          onSelect={select}
          onZoomIn={zoomIn}
          onViewChange={noteView}
        />
        <MapButtons
          cover={{ ...cover, bottom: sheetHeight }}
          onSearchArea={
            state.offersSearch && found.status !== 'offline' ? searchThisArea : undefined
          }
          isLocating={isLocating}
          onLocate={goToUser}
        />
        <ResultsSheet
          heights={heights}
          stop={stop}
          onStopChange={setStop}
          header={<ResultsHeader found={found} filters={filters} />}
        >
          <ResultsList
            ref={list}
            found={found}
            routes={routes}
            selectedId={state.selectedId}
            onOpen={openRoute}
            onShow={showOnMap}
            onWiden={() => move({ type: 'widen' })}
          />
        </ResultsSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
