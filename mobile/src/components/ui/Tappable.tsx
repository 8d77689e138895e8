import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { choiceKeys } from './choiceKeys';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Ignores taps. Unlike `disabled`, it keeps the keyboard's focus. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, big enough for a thumb, that shows when it is pressed. */
export function Tappable(props: TappableProps): ReactElement {
  const { role = 'button', onPress, busy, style, ...rest } = props;
  const isIdle = !busy && !rest.disabled;
  return (
    <Pressable
      role={role}
      aria-busy={busy}
      onPress={() => isIdle && onPress()}
      {...((role === 'radio' || role === 'tab') && choiceKeys)}
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || !isIdle) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.65 },
});
