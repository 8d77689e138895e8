import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../theme';
import { Text } from './Text';

export function Badge({ label, colour }: { label: string; colour?: string }): ReactElement {
  return (
    <View style={styles.badge}>
      <Text variant="caption" bold colour={colour}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
    backgroundColor: colours.shade,
  },
});
