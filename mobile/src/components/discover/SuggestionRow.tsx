import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TOUCH_TARGET } from '../../theme';
import { Icon, Tappable, Text } from '../ui';

interface RowProps {
  kind: 'place' | 'recent';
  name: string;
  detail: string;
  onPress: () => void;
}

const ICONS = {
  place: { name: 'location', colour: colours.link },
  recent: { name: 'time-outline', colour: colours.mutedText },
} as const;

export function SuggestionRow({ kind, name, detail, onPress }: RowProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.icon}>
        <Icon {...ICONS[kind]} />
      </View>
      <View style={styles.names}>
        <Text bold>{name}</Text>
        {detail !== '' && (
          <Text variant="small" colour={colours.mutedText}>
            {detail}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

interface GroupProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function SuggestionGroup({ title, action, children }: GroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={styles.heading}>
        <Text role="heading" bold>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 2 },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.panel,
  },
  names: { flex: 1 },
});
