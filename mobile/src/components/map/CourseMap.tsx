import { simplifyTo, type RoutePoint } from '@running-routes/core/geo';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFigures, useText } from '../../i18n';
import { colours, kindColours, radius, space, type Kind } from '../../theme';
import { Icon, IconButton, Tappable } from '../ui';
import { distanceMarks } from './distanceMarks';
import { MapCanvas } from './MapCanvas';
import type { MapCircle, MapLine, MapPin, MapProps } from './types';
import { frameAround } from './viewport';

/** More would not show, and a day's recording has tens of thousands. */
const MOST_DRAWN_POINTS = 2000;

interface Props {
  points: readonly RoutePoint[];
  kind: Kind;
  /** What the privacy trim takes off, drawn dashed, and the areas that it hides. */
  hiddenPoints?: readonly RoutePoint[];
  hiddenCircles?: readonly MapCircle[];
}

interface FullScreenProps {
  map: MapProps;
  points: readonly RoutePoint[];
  onClose: () => void;
}

function FullScreenMap({ map, points, onClose }: FullScreenProps): ReactElement {
  const text = useText();
  const { units } = useFigures();
  const { top, bottom } = useSafeAreaInsets();
  const cover = useMemo(() => ({ top, bottom }), [top, bottom]);
  const marks = distanceMarks(points, units).map(({ position, distance }) => ({
    id: `mark-${distance}`,
    position,
    label: `${distance} ${units}`,
    colour: colours.page,
    size: 22,
    number: distance,
  }));
  return (
    <Modal statusBarTranslucent aria-label={map.label} onRequestClose={onClose}>
      <IconButton
        icon="close"
        shape="tile"
        label={text.common.close}
        onPress={onClose}
        style={[styles.close, { top: top + space.md }]}
      />
      <MapCanvas {...map} cover={cover} pins={[...marks, ...map.pins]} />
    </Modal>
  );
}

function Course(props: Props): ReactElement | null {
  const { points, kind, hiddenPoints, hiddenCircles } = props;
  const text = useText().map;
  const [isFullScreen, setFullScreen] = useState(false);
  const drawing = useMemo(() => {
    const lines: MapLine[] = [
      {
        id: 'hidden',
        points: hiddenPoints ?? [],
        colour: colours.mutedText,
        width: 2,
        dashed: true,
      },
      { id: 'course', points, colour: kindColours[kind].line, width: 4 },
    ].map((line) => ({ ...line, points: simplifyTo(line.points, MOST_DRAWN_POINTS) }));
    const drawn = lines.flatMap((line) => line.points);
    return drawn.length > 0 && { lines, frame: frameAround(drawn) };
  }, [points, hiddenPoints, kind]);
  if (!drawing) return null;

  // The start is the smaller and lies on top, so that both show where a loop closes.
  const ends = [
    { id: 'finish', position: points.at(-1), label: text.finish, colour: colours.finish, size: 22 },
    { id: 'start', position: points[0], label: text.start, colour: colours.start, size: 16 },
  ];
  const pins = ends.flatMap(({ position, ...pin }): MapPin[] =>
    position ? [{ ...pin, position }] : [],
  );
  const map = { ...drawing, label: text.ofRoute, pins, circles: hiddenCircles };
  return (
    <View style={styles.fill}>
      <MapCanvas {...map} still />
      <Tappable aria-label={text.enlarge} onPress={() => setFullScreen(true)} style={styles.opener}>
        <View style={styles.hint}>
          <Icon name="expand" />
        </View>
      </Tappable>
      {isFullScreen && (
        <FullScreenMap map={map} points={points} onClose={() => setFullScreen(false)} />
      )}
    </View>
  );
}

/** One route, filling its parent. It lies still in a scrolling page, and opens full screen. */
export const CourseMap = memo(function CourseMap(props: Props): ReactElement | null {
  // The page appears first, since thinning a long line and starting a map are slow.
  const isPageShown = useDeferredValue(true, false);
  return isPageShown ? <Course {...props} /> : null;
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  opener: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', justifyContent: 'flex-start' },
  hint: {
    margin: space.md,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colours.input,
  },
  close: { position: 'absolute', right: space.gutter, zIndex: 1 },
});
