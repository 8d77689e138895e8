import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../theme';
import { Text } from './Text';

interface Props {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      {label && <Text bold>{label}</Text>}
      {children}
      {error && (
        <Text role="alert" variant="small" colour={colours.dangerText}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
