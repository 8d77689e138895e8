import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, CONTROL_HEIGHT, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  colour?: string;
  /** `round` on a header, `tile` beside an input or over a map, `bare` on a card. */
  shape?: 'round' | 'tile' | 'bare';
  count?: number;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, colour, shape = 'round', count = 0, style, ...rest } = props;
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, styles[shape], style]}>
      <Icon name={icon} size={shape === 'bare' ? 26 : 22} colour={colour} />
      {count > 0 && (
        <View style={styles.count} aria-hidden>
          <Text variant="caption" bold maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  round: { borderRadius: radius.round, backgroundColor: colours.shade },
  tile: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: radius.md,
    backgroundColor: colours.input,
  },
  bare: {},
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.button,
  },
});
