import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { scaledSize } from '../../device/fontScale';
import { colours, CONTROL_HEIGHT, maxFontScale, radius, space, typography } from '../../theme';
import type { ChoiceProps } from './choices';

/** The platform's own picker: a short wheel on iOS, a drop-down elsewhere. */
export function Select<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Picker
      accessibilityLabel={props.label}
      selectedValue={props.value}
      onValueChange={(value) => props.onChange(value)}
      mode="dropdown"
      dropdownIconColor={colours.text}
      style={styles.picker}
      itemStyle={styles.wheel}
    >
      {props.choices.map(({ value, label }) => (
        <Picker.Item key={value} value={value} label={label} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: radius.md,
    backgroundColor: colours.input,
    color: colours.text,
    ...Platform.select({
      web: {
        fontSize: scaledSize(typography.body.fontSize, maxFontScale.body),
        paddingHorizontal: space.md,
        borderWidth: 0,
        // A browser draws its arrow hard against the edge, whatever the padding.
        borderRightWidth: space.md,
        borderColor: colours.input,
      },
    }),
  },
  wheel: { height: 120, fontSize: typography.heading.fontSize, color: colours.text },
});
