import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  iconColour?: string;
  children: ReactNode;
}

/** A short statement on a card, led by an icon. */
export function Fact({ icon, iconColour, children }: Props): ReactElement {
  return (
    <View style={styles.fact}>
      {icon && <Icon name={icon} size={14} colour={iconColour} />}
      <Text variant="small">{children}</Text>
    </View>
  );
}

/** Facts or badges side by side, wrapping when the screen is narrow. */
export function FactRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
});
