import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colours,
  kindColours,
  maxFontScale,
  radius,
  space,
  TOUCH_TARGET,
  type Kind,
} from '../../theme';
import { isCramped } from './isCramped';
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
  const isTitleOnTop = isCramped();
  const heading = (
    <Text
      variant={compact ? 'heading' : 'cardTitle'}
      numberOfLines={isTitleOnTop ? undefined : 2}
      maxFontSizeMultiplier={maxFontScale.cardTitle}
      style={[!!action && styles.besideAction, isTitleOnTop && styles.onTop]}
    >
      {title}
    </Text>
  );
  return (
    <View>
      <Tappable onPress={onPress} aria-current={selected} style={[styles.card, look]}>
        {isTitleOnTop && heading}
        <View style={styles.picture}>{picture}</View>
        <View style={styles.facts}>
          {!isTitleOnTop && heading}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    padding: space.md,
    borderRadius: radius.xl,
    borderWidth: 2,
  },
  picture: { borderRadius: radius.md, backgroundColor: colours.shade },
  facts: { flex: 1, gap: 2 },
  besideAction: { paddingRight: TOUCH_TARGET - space.sm },
  onTop: { width: '100%', marginBottom: space.xs },
  action: { position: 'absolute', top: space.xs, right: space.xs },
});
