import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, CONTROL_HEIGHT, radius, space } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface NoticeProps {
  message: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

/** A line about the content around it: offline, queued, failed. */
export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const isError = tone === 'error';
  return (
    <View role={isError ? 'alert' : 'status'} style={styles.notice}>
      <View style={styles.statement}>
        <Icon
          name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
          colour={isError ? colours.dangerText : colours.link}
        />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colours.input,
  },
  // An action that would leave it less room goes underneath.
  statement: {
    flex: 1,
    minWidth: '60%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '100%', paddingHorizontal: space.xs },
});
