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
      <View style={styles.half}>
        <Button variant="outline" {...secondary} />
      </View>
      <View style={styles.half}>
        <Button {...primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  // Just under half, so that rounding never stacks them.
  half: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: space.md / 2 },
});
