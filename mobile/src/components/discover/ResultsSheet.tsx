import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useText } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme';
import { SheetFrame, SheetGrip, Tappable } from '../ui';

const STOPS = ['low', 'half', 'full'] as const;
export type SheetStop = (typeof STOPS)[number];

interface Props {
  /** In points, of the sheet at each stop and of the screen that it lies on. */
  heights: Record<SheetStop | 'screen', number>;
  stop: SheetStop;
  onStopChange: (stop: SheetStop) => void;
  header: ReactNode;
  children: ReactNode;
}

/** Holds the list at one of three heights, so that the map can stay in view. */
export function ResultsSheet(props: Props): ReactElement {
  const { heights, stop, onStopChange, header, children } = props;
  const text = useText().discover;
  const snapPoints = useMemo(() => STOPS.map((name) => heights[name]), [heights]);
  const top = useSharedValue(heights.screen - heights[stop]);
  const reportStop = useCallback(
    (index: number) => onStopChange(STOPS[index] ?? 'half'),
    [onStopChange],
  );
  const highestTop = heights.screen - heights.full;
  // The content is always as tall as at the highest stop; this keeps the list's end on screen.
  const onScreen = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, top.get() - highestTop) }));
  // Until the library has measured itself it sets no height, and the list would draw every card.
  const bounded = { maxHeight: heights.full };

  const handle = (
    <View style={styles.handle}>
      <Tappable
        aria-label={stop === 'full' ? text.collapseList : text.expandList}
        onPress={() => onStopChange(stop === 'half' ? 'full' : 'half')}
        style={styles.grip}
      >
        <SheetGrip />
      </Tappable>
      {header}
    </View>
  );
  return (
    <SheetFrame
      index={STOPS.indexOf(stop)}
      snapPoints={snapPoints}
      onChange={reportStop}
      animatedPosition={top}
      animateOnMount={false}
      handle={handle}
    >
      <Animated.View style={[styles.content, bounded, onScreen]}>{children}</Animated.View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  handle: { paddingTop: space.gutter, paddingHorizontal: space.gutter },
  grip: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    alignSelf: 'center',
    justifyContent: 'flex-start',
    width: TOUCH_TARGET + space.gutter,
  },
  content: { flex: 1 },
});
