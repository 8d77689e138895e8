import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colours, radius, space } from '../../theme';

interface Parts {
  /** The sheet is dragged by this alone, so what is below it scrolls at any height. */
  handle: ReactNode;
  children: ReactNode;
}

type Settings = Omit<BottomSheetProps, 'children'>;

// The library's sheet is slow to render, so what changes in it is passed around it.
const SheetParts = createContext<Parts>({ handle: null, children: null });

function Handle(): ReactNode {
  return use(SheetParts).handle;
}

function Body(): ReactNode {
  return use(SheetParts).children;
}

/** The library's own handle and background announce themselves as sliders, in English. */
function Background({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, styles.background]} />;
}

const Frame = memo(function Frame(settings: Settings): ReactElement {
  return (
    <View style={styles.clip}>
      <BottomSheet
        {...settings}
        // Leaves the clipping to us.
        detached
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={Handle}
        backgroundComponent={Background}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      >
        <Body />
      </BottomSheet>
    </View>
  );
});

/** What every bottom sheet stands in. Its settings should keep their identity between renders. */
export function SheetFrame({ handle, children, ...settings }: Parts & Settings): ReactElement {
  return (
    <SheetParts value={{ handle, children }}>
      <Frame {...settings} />
    </SheetParts>
  );
}

export function SheetGrip(): ReactElement {
  return <View style={styles.grip} />;
}

const styles = StyleSheet.create({
  clip: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-none',
    // A browser scrolls even a `hidden` overflow to reveal the focus, which would displace the sheet.
    overflow: Platform.select({ web: 'clip', default: 'hidden' }) as ViewStyle['overflow'],
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    borderRadius: radius.round,
    backgroundColor: colours.border,
  },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colours.panel,
  },
});
