import { useNavigation } from '@react-navigation/native';
import type { RouteSummary } from '@running-routes/core/contract';
import type { FilterState } from '@running-routes/core/filters';
import { bboxCentre, decodePreview, type Bbox } from '@running-routes/core/geo';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocked, useDraftMatches, useFoundRoutes } from '../../hooks/discover';
import { useFilters } from '../../stores/filters';
import { FilterControl } from '../filters';
import { extendedDown, frameAround, viewOf } from '../map/viewport';
import { LockPanel } from './LockPanel';
import { MapButtons } from './MapButtons';
import { ResultsHeader } from './ResultsHeader';
import { ResultsList, type ResultsListHandle } from './ResultsList';
import { ResultsMap } from './ResultsMap';
import { ResultsSheet, type SheetStop } from './ResultsSheet';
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
  const [draft, setDraft] = useState<FilterState | null>(null);
  const matches = useDraftMatches(state.area, draft);
  const [stop, setStop] = useState<SheetStop>('half');
  const [isSearchOpen, setSearchOpen] = useState(false);
  const list = useRef<ResultsListHandle>(null);

  const routes = found.results?.routes ?? NO_ROUTES;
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
  const showOnMap = useCallback(
    ({ id, preview }: RouteSummary) => {
      move({ type: 'select', routeId: id, frame: frameAround(decodePreview(preview)) });
      setStop('half');
      list.current?.scrollToRoute(id);
    },
    [move],
  );
  const showInList = (routeId: string): void => {
    move({ type: 'select', routeId });
    setStop('half');
    list.current?.scrollToRoute(routeId);
  };
  const goTo = (frame: Bbox, placeName?: string): void => {
    move({ type: 'search', bbox: viewOf(frame, open), frame, placeName });
    setStop('half');
  };
  const zoomIn = (frame: Bbox): void => {
    const hasUnlisted = found.results?.more || state.area.kind === 'world';
    if (isFound && hasUnlisted) goTo(frame);
    else move({ type: 'select', routeId: undefined, frame });
  };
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
        filterControl={
          <FilterControl tab="discover" draft={draft} onDraftChange={setDraft} matches={matches} />
        }
        onPlace={(name, bbox) => goTo(bbox, name)}
        onRoute={(id) => openRoute({ id })}
      />
      <View style={styles.fill} {...covered}>
        <ResultsMap
          state={state}
          routes={routes}
          cover={cover}
          sheetHeight={sheetHeight}
          open={open}
          onSelect={showInList}
          onZoomIn={zoomIn}
          onViewChange={(view, byUser) => move({ type: 'mapMoved', view, byUser })}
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
