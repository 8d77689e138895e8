import { useState, type ElementType, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { scaledSize } from '../../device/fontScale';
import { hasOnScreenKeyboard } from '../../device/onScreenKeyboard';
import { colours, CONTROL_HEIGHT, maxFontScale, radius, space, typography } from '../../theme';

export interface InputProps extends TextInputProps {
  /** Read out by screen readers. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `SheetTextInput` inside a sheet, so that the sheet makes way for the keyboard. */
  component?: ElementType;
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps): ReactElement {
  const { label, invalid, leading, trailing, component: Box = TextInput, style, ...rest } = props;
  const maxScale = rest.maxFontSizeMultiplier ?? maxFontScale.body;
  const fontSize = scaledSize(typography.body.fontSize, maxScale);
  const [focused, setFocused] = useState(false);
  const focusHandlers: TextInputProps = {
    onFocus: (event) => {
      setFocused(true);
      rest.onFocus?.(event);
    },
    onBlur: (event) => {
      setFocused(false);
      rest.onBlur?.(event);
    },
  };
  return (
    <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <Box
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colours.placeholder}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxScale}
        blurOnSubmit={hasOnScreenKeyboard ? undefined : false}
        {...rest}
        {...focusHandlers}
        style={[styles.text, { fontSize }, rest.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colours.input,
    backgroundColor: colours.input,
  },
  focused: { borderColor: colours.link },
  invalid: { borderColor: colours.dangerText },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 4,
    color: colours.text,
    // The frame shows the focus instead of the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingVertical: space.md, textAlignVertical: 'top' },
});
