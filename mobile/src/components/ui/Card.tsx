import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, kindColours, radius, space, TOUCH_TARGET, type Kind } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  kind: Kind;
  title: string;
  picture: ReactNode;
  onPress: () => void;
  /** A control in the top corner. It lies over the card, since a button can't hold a button. */
  action?: ReactNode;
  compact?: boolean;
  selected?: boolean;
  children: ReactNode;
}

export function Card(props: Props): ReactElement {
  const { kind, title, picture, onPress, action, compact, selected, children } = props;
  const { fill } = kindColours[kind];
  const look = { backgroundColor: fill, borderColor: selected ? colours.text : fill };
  return (
    <View>
      <Tappable onPress={onPress} aria-current={selected} style={[styles.card, look]}>
        <View style={styles.picture}>{picture}</View>
        <View style={styles.facts}>
          <Text
            variant={compact ? 'heading' : 'cardTitle'}
            numberOfLines={2}
            style={!!action && styles.besideAction}
          >
            {title}
          </Text>
          {children}
        </View>
      </Tappable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.xl,
    borderWidth: 2,
  },
  picture: { borderRadius: radius.md, backgroundColor: colours.shade },
  facts: { flex: 1, gap: 2 },
  besideAction: { marginRight: TOUCH_TARGET - space.sm },
  action: { position: 'absolute', top: space.xs, right: space.xs },
});
