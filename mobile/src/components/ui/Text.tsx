import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { scaledLineHeight, scaledSize } from '../../device/fontScale';
import { colours, maxFontScale, typography } from '../../theme';

type Variant = keyof typeof typography;

interface Props extends TextProps {
  variant?: Variant;
  colour?: string;
  bold?: boolean;
  centred?: boolean;
  maxFontSizeMultiplier?: number;
}

function lookOf(variant: Variant, maxScale: number, color: string): TextStyle {
  const type = typography[variant];
  const fontSize = scaledSize(type.fontSize, maxScale);
  return { ...type, fontSize, lineHeight: scaledLineHeight(type.lineHeight, maxScale), color };
}

export const Text = memo(function Text({
  variant = 'body',
  colour = colours.text,
  bold,
  centred,
  maxFontSizeMultiplier = maxFontScale[variant],
  style,
  ...rest
}: Props): ReactElement {
  const look = lookOf(variant, maxFontSizeMultiplier, colour);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, look, bold && styles.bold, centred && styles.centred, style]}
    />
  );
});

const styles = StyleSheet.create({
  // Lets a long label wrap inside a row instead of pushing its neighbours out.
  text: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
});
