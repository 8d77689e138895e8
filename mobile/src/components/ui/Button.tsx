import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, CONTROL_HEIGHT, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface ButtonProps extends Pick<
  TappableProps,
  'onPress' | 'busy' | 'disabled' | 'style'
> {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'outline' | 'danger' | 'pro' | 'link';
}

const LABEL_COLOURS = {
  primary: colours.text,
  outline: colours.text,
  danger: colours.text,
  pro: colours.page,
  link: colours.link,
};

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'primary', busy, style, ...rest } = props;
  const colour = LABEL_COLOURS[variant];
  return (
    <Tappable {...rest} busy={busy} style={[styles.button, styles[variant], style]}>
      {busy && <ActivityIndicator color={colour} aria-hidden />}
      {!busy && icon && <Icon name={icon} colour={colour} />}
      <Text bold centred colour={colour}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colours.button },
  outline: { borderWidth: 1, borderColor: colours.border },
  danger: { backgroundColor: colours.danger },
  pro: { backgroundColor: colours.amber },
  link: {},
});
