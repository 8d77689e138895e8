import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../theme';
import type { ChoiceProps } from './choices';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  selected?: boolean;
  trailingIcon?: IconName;
  maxFontSizeMultiplier?: number;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, selected, trailingIcon, maxFontSizeMultiplier, ...rest } = props;
  return (
    <Tappable {...rest} style={styles.chip}>
      <View style={[styles.pill, selected && styles.selected]}>
        <Text variant="small" bold maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} />}
      </View>
    </Tappable>
  );
}

/** Chips of which one is chosen. */
export function ChipChoice<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.choices.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={value === props.value}
          aria-checked={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding holds the focus ring, and parts one row of large chips from the next.
  chip: { padding: space.xs, marginHorizontal: -space.xs, borderRadius: radius.round },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.panel,
  },
  selected: { backgroundColor: colours.button, borderColor: colours.button },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
