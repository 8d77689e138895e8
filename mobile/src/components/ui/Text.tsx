import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colours, typography } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: string;
  bold?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = colours.text,
  bold,
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const look = [typography[variant], bold && styles.bold, centred && styles.centred];
  return <NativeText {...rest} style={[styles.text, look, { color: colour }, style]} />;
}

const styles = StyleSheet.create({
  // Lets a long label wrap inside a row instead of pushing its neighbours out.
  text: { flexShrink: 1 },
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
});
