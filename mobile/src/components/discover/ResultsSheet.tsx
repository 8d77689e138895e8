import BottomSheet from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useText } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme';
import { SheetBackground, SheetHandle, Tappable } from '../ui';

const STOPS = ['low', 'half', 'full'] as const;
export type SheetStop = (typeof STOPS)[number];
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 };

// The library takes its handle as a component, which would start afresh if made in each render.
const HandleContent = createContext<ReactNode>(null);

function Handle(): ReactNode {
  return useContext(HandleContent);
}

interface Props {
  /** In points, of the sheet at each stop and of the screen that it lies on. */
  heights: Record<SheetStop | 'screen', number>;
  stop: SheetStop;
  onStopChange: (stop: SheetStop) => void;
  header: ReactNode;
  children: ReactNode;
}

/** Dragged by its header, so the list scrolls at any height and the map can stay in view. */
export function ResultsSheet(props: Props): ReactElement {
  const { heights, stop, onStopChange, header, children } = props;
  const text = useText().discover;
  const snapPoints = useMemo(() => STOPS.map((name) => heights[name]), [heights]);
  const top = useSharedValue(heights.screen - heights[stop]);
  const container = useSharedValue({ height: heights.screen, offset: NO_OFFSET });
  useEffect(
    () => container.set({ height: heights.screen, offset: NO_OFFSET }),
    [container, heights],
  );
  const highestTop = heights.screen - heights.full;
  // The content is always as tall as at the highest stop; this keeps the list's end on screen.
  const onScreen = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, top.get() - highestTop) }));

  const handle = (
    <View style={styles.handle}>
      <Tappable
        aria-label={stop === 'full' ? text.collapseList : text.expandList}
        onPress={() => onStopChange(stop === 'half' ? 'full' : 'half')}
        style={styles.grip}
      >
        <SheetHandle />
      </Tappable>
      {header}
    </View>
  );
  return (
    <HandleContent value={handle}>
      <View style={styles.clip}>
        <BottomSheet
          // Leaves the clipping to us.
          detached
          // Takes our height. Its own measure is 0 under another screen, and it would sink.
          $modal
          containerLayoutState={container}
          index={STOPS.indexOf(stop)}
          snapPoints={snapPoints}
          onChange={(index) => onStopChange(STOPS[index] ?? 'half')}
          animatedPosition={top}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          handleComponent={Handle}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
        >
          <Animated.View style={[styles.content, onScreen]}>{children}</Animated.View>
        </BottomSheet>
      </View>
    </HandleContent>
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
  clip: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-none',
    // A browser scrolls even a `hidden` overflow to reveal a card, which would displace the sheet.
    overflow: Platform.select({ web: 'clip', default: 'hidden' }) as ViewStyle['overflow'],
  },
});
