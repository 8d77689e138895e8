import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../i18n';
import { colours, COLUMN_WIDTH, space } from '../../theme';
import { IconButton } from './IconButton';
import { SheetBackground, SheetHandle } from './SheetHandle';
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
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Pressable onPress={onClose} aria-hidden tabIndex={-1} style={styles.backdrop} />
      <GestureHandlerRootView style={styles.column}>
        <BottomSheet
          snapPoints={[height + bottom]}
          topInset={top + space.lg}
          enableDynamicSizing={false}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          onClose={onClose}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" shape="bare" label={text.common.close} onPress={onClose} />
          </View>
          <BottomSheetScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </BottomSheetScrollView>
          <View style={[styles.footer, { paddingBottom: bottom + space.gutter }]}>{footer}</View>
        </BottomSheet>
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
