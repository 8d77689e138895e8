import type { RouteSummary } from '@running-routes/core/contract';
import { decodePreview, type Bbox } from '@running-routes/core/geo';
import { useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocked, useFoundRoutes } from '../../hooks/discover';
import { useFilters } from '../../stores/filters';
import { extendedDown, frameAround } from '../map/viewport';
import { LockPanel } from './LockPanel';
import { MapButtons } from './MapButtons';
import { ResultsHeader } from './ResultsHeader';
import { ResultsList, type ResultsListHandle } from './ResultsList';
import { ResultsMap } from './ResultsMap';
import { ResultsSheet, type SheetStop } from './ResultsSheet';
import type { DiscoverLayout } from './useDiscoverLayout';
import type { Explorer } from './useExploration';

const NO_ROUTES: RouteSummary[] = [];

interface Props {
  explorer: Explorer;
  layout: DiscoverLayout;
  /** Lies over the results, and is not redrawn with them. */
  search: ReactElement;
  isCovered: boolean;
  stop: SheetStop;
  onStopChange: (stop: SheetStop) => void;
  onGoTo: (frame: Bbox) => void;
  onOpen: (routeId: string) => void;
}

/** The routes of the explored area, on the map and in the list, kept in step. */
export function Results(props: Props): ReactElement {
  const { search, isCovered, stop, onStopChange, onGoTo, onOpen } = props;
  const { state, move, isLocating, goToUser } = props.explorer;
  const { heights, cover, open } = props.layout;
  const filters = useFilters('discover');
  const found = useFoundRoutes(state.area, filters);
  const list = useRef<ResultsListHandle>(null);

  const routes = found.results?.routes ?? NO_ROUTES;
  const isFound = found.status === 'found';
  useEffect(() => {
    if (isFound && state.awaitsNearby) move({ type: 'found', routes });
  }, [isFound, routes, state.awaitsNearby, move]);
  useEffect(() => list.current?.scrollToTop(), [state.area, filters]);

  // The list answers first; a hundred lines and pins follow without holding it up.
  const mappedRoutes = useDeferredValue(routes);
  const hasUnlisted = useDeferredValue(
    isFound && (found.results?.more || state.area.kind === 'world'),
  );

  const select = useCallback(
    (routeId: string, frame?: Bbox) => {
      move({ type: 'select', routeId, frame });
      onStopChange('half');
      list.current?.scrollToRoute(routeId);
    },
    [move, onStopChange],
  );
  const showOnMap = useCallback(
    ({ id, preview }: RouteSummary) => select(id, frameAround(decodePreview(preview))),
    [select],
  );
  const zoomIn = useCallback(
    (frame: Bbox) =>
      hasUnlisted ? onGoTo(frame) : move({ type: 'select', routeId: undefined, frame }),
    [hasUnlisted, onGoTo, move],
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
  const covered = isCovered && { 'aria-hidden': true, inert: true };
  return (
    <>
      {search}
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
          onStopChange={onStopChange}
          header={<ResultsHeader found={found} filters={filters} />}
        >
          <ResultsList
            ref={list}
            found={found}
            routes={routes}
            selectedId={state.selectedId}
            onOpen={onOpen}
            onShow={showOnMap}
            onWiden={() => move({ type: 'widen' })}
          />
        </ResultsSheet>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
