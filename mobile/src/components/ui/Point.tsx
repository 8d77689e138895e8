import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** One line in a list of promises or benefits. */
export function Point({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={styles.point}>
      <Icon name={icon} size={24} colour={colours.link} />
      <Text colour={colours.mutedText}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
