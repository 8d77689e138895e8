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
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
        colour={isError ? colours.dangerText : colours.link}
      />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colours.input,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
});
