import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colours, radius, space } from '../../theme';

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.lg,
    backgroundColor: colours.panel,
  },
});
