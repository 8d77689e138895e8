import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, type ButtonProps } from './Button';

interface Props {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons of equal width, or stacked when a label would not fit. */
export function ButtonPair({ secondary, primary }: Props): ReactElement {
  return (
    <View style={styles.pair}>
      <Button variant="outline" {...secondary} style={styles.half} />
      <Button {...primary} style={styles.half} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, minWidth: '45%' },
});
