import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../i18n';
import { colours, COLUMN_WIDTH, space } from '../../theme';
import { IconButton } from './IconButton';
import { SheetFrame, SheetGrip } from './SheetFrame';
import { Text } from './Text';

interface Props {
  title: string;
  /** In points. On a shorter screen the sheet is as tall as it can be, and scrolls. */
  height: number;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, shown for as long as it is mounted. The Modal around it gives Android's back
 * button, the Escape key and a focus trap.
 */
export function Sheet({ title, height, onClose, footer, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const text = useText();
  const snapPoints = useMemo(() => [height + bottom], [height, bottom]);
  const handle = (
    <>
      <SheetGrip />
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <IconButton icon="close" shape="bare" label={text.common.close} onPress={onClose} />
      </View>
    </>
  );
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView>
        {/* Not a Pressable, which would take a browser's focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={styles.backdrop}
        />
        {/* A plain View, since on Android no other lets touches through to the backdrop. */}
        <View style={styles.column}>
          <SheetFrame
            snapPoints={snapPoints}
            topInset={top + space.lg}
            enablePanDownToClose
            keyboardBlurBehavior="restore"
            onClose={onClose}
            handle={handle}
          >
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            <View style={[styles.footer, { paddingBottom: bottom + space.gutter }]}>{footer}</View>
          </SheetFrame>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colours.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  content: { gap: space.gutter, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
