import type { RouteSummary } from '@running-routes/core/contract';
import { startOf } from '@running-routes/core/filters';
import { decodePreview, type Bbox } from '@running-routes/core/geo';
import { memo, useMemo, type ReactElement } from 'react';
import { useFullLine } from '../../hooks/discover';
import { useText } from '../../i18n';
import { colours, mapColours } from '../../theme';
import { MapCanvas } from '../map/MapCanvas';
import type { Cover, MapLine, MapPin } from '../map/types';
import { frameAround, scaled, type Size } from '../map/viewport';
import type { Exploration } from './exploration';
import { groupStarts, nextInGroup, sharesOneStart, type StartGroup } from './startGroups';

/** Leaves room for the routes that lead away from the starts. */
const AROUND_STARTS = 1.5;

interface Props {
  state: Exploration;
  routes: readonly RouteSummary[];
  cover: Cover;
  sheetHeight: number;
  /** The size of the map's uncovered part. */
  open: Size;
  onSelect: (routeId: string) => void;
  onZoomIn: (frame: Bbox) => void;
  onViewChange: (view: Bbox, byUser: boolean) => void;
}

function useLines(routes: readonly RouteSummary[], selectedId: string | undefined): MapLine[] {
  const previews = useMemo(
    () => routes.map(({ id, preview }) => ({ id, points: decodePreview(preview) })),
    [routes],
  );
  const selected = previews.find(({ id }) => id === selectedId);
  const fullLine = useFullLine(selected?.id);
  return useMemo(() => {
    const colour = selected ? mapColours.fadedRoute : mapColours.route;
    const others = previews
      .filter((line) => line !== selected)
      .map((line) => ({ ...line, colour, width: 2.5 }));
    if (!selected) return others;
    const points = fullLine ?? selected.points;
    return [...others, { id: selected.id, points, colour: mapColours.selectedRoute, width: 4.5 }];
  }, [previews, selected, fullLine]);
}

/** The routes that were found, as lines with a pin at each start. */
export const ResultsMap = memo(function ResultsMap(props: Props): ReactElement {
  const { state, routes, cover, sheetHeight, open, onSelect, onZoomIn, onViewChange } = props;
  const { frame, view, selectedId, position } = state;
  const text = useText().discover;
  const lines = useLines(routes, selectedId);

  const pinFor = (group: StartGroup<RouteSummary>): MapPin => {
    const [first] = group;
    const selected = group.some(({ id }) => id === selectedId);
    const isShared = group.length > 1;
    return {
      id: first.id,
      position: startOf(first),
      label: isShared ? text.routesStartHere(group.length) : text.startOf(first.title),
      colour: selected ? mapColours.selectedPin : mapColours.pin,
      size: (isShared ? 26 : 16) + (selected ? 8 : 0),
      number: isShared ? group.length : undefined,
      selected,
      onPress: () =>
        sharesOneStart(group)
          ? onSelect(nextInGroup(group, selectedId).id)
          : onZoomIn(scaled(frameAround(group.map(startOf)), AROUND_STARTS)),
    };
  };
  const user: MapPin[] = position
    ? [{ id: 'user', position, label: text.youAreHere, colour: colours.position, size: 18 }]
    : [];
  return (
    <MapCanvas
      label={text.map}
      frame={frame}
      cover={cover}
      footing={sheetHeight}
      lines={lines}
      pins={[...user, ...groupStarts(routes, view, open).map(pinFor)]}
      onLinePress={onSelect}
      onViewChange={onViewChange}
    />
  );
});
