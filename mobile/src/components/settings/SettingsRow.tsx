import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radius, space, tileColours } from '../../theme';
import { Icon, isCramped, Tappable, Text, type IconName } from '../ui';

interface RowProps {
  icon: IconName;
  tile: keyof typeof tileColours;
  title: string;
  subtitle: string;
  onPress: () => void;
  busy?: boolean;
}

export function SettingsRow({
  icon,
  tile,
  title,
  subtitle,
  onPress,
  busy,
}: RowProps): ReactElement {
  return (
    <Tappable onPress={onPress} busy={busy} style={styles.row}>
      {!isCramped() && (
        <View style={[styles.tile, { backgroundColor: tileColours[tile] }]}>
          <Icon name={icon} />
        </View>
      )}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        <Text variant="small" colour={colours.mutedText}>
          {subtitle}
        </Text>
      </View>
      {busy ? (
        <ActivityIndicator color={colours.link} aria-hidden />
      ) : (
        <Icon name="chevron-forward" colour={colours.placeholder} />
      )}
    </Tappable>
  );
}

export function SettingsGroup(props: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {props.title && (
        <Text role="heading" bold style={styles.groupTitle}>
          {props.title}
        </Text>
      )}
      <View style={styles.card}>{props.children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  groupTitle: { paddingLeft: space.xs },
  // The card shows through the gaps between its rows as dividing lines.
  card: { gap: 1, overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colours.input },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    backgroundColor: colours.panel,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
