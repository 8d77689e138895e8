import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../../theme';

/** Keeps a screen's main action in view, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: colours.panel,
  },
});
