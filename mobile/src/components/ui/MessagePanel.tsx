import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  iconColour?: string;
  title: string;
  message?: string;
  actions?: ButtonProps[];
  /** Leaves out the icon, for a panel in a sheet. */
  compact?: boolean;
}

/** Stands in for content that is empty, locked or failed, and says what to do next. */
export function MessagePanel(props: Props): ReactElement {
  const { icon, iconColour = colours.link, title, message, actions = [], compact } = props;
  return (
    <View style={[styles.panel, !compact && styles.filling]}>
      {!compact && <Icon name={icon} size={64} colour={iconColour} />}
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      {message && (
        <Text centred colour={colours.mutedText}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.md, padding: space.gutter },
  filling: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  actions: { width: '100%', maxWidth: 320, gap: space.md, marginTop: space.xs },
});
