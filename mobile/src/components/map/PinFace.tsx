import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, TOUCH_TARGET } from '../../theme';
import { Tappable, Text } from '../ui';
import type { MapPin } from './types';

/** A pin's dot, in the middle of a square that a thumb can hit. */
export function PinFace({ pin }: { pin: MapPin }): ReactElement {
  const { colour, size, number } = pin;
  return (
    <View style={styles.target}>
      <View style={[styles.dot, { minWidth: size, height: size, backgroundColor: colour }]}>
        {number !== undefined && (
          <Text variant="caption" bold maxFontSizeMultiplier={1} style={styles.number}>
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A pin on a map that leaves touches and labels to us. The list beside it serves the keyboard. */
export function Pin({ pin }: { pin: MapPin }): ReactElement {
  const { label, selected, onPress } = pin;
  return onPress ? (
    <Tappable
      aria-label={label}
      aria-current={selected}
      tabIndex={-1}
      onPress={onPress}
      style={styles.active}
    >
      <PinFace pin={pin} />
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.passive}>
      <PinFace pin={pin} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.text,
  },
  number: { paddingHorizontal: 2 },
  active: { pointerEvents: 'auto' },
  passive: { pointerEvents: 'none' },
});
