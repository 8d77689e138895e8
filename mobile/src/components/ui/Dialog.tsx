import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { colours, radius, space } from '../../theme';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  title: string;
  /** Focus a field here. With `autoFocus`, a browser forgets where to give the focus back. */
  onShow?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A panel on a blurred backdrop, shown for as long as it is mounted. */
export function Dialog({ title, onShow, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <BlurView intensity={30} tint="dark" style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Panel style={styles.dialog}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </Panel>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  dialog: { width: '100%', maxWidth: 400, gap: space.gutter, borderRadius: radius.xl },
});
