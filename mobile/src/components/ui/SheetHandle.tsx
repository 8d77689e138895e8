import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colours, radius, space } from '../../theme';

// The library's own handle and background announce themselves as sliders, in English.

export function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

export function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  handle: {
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
