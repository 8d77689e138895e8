import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useText } from '../../i18n';
import { colours, space } from '../../theme';

/** Fills the space of content that is still loading. */
export function Spinner(): ReactElement {
  const label = useText().common.loading;
  return (
    <ActivityIndicator aria-label={label} size="large" color={colours.link} style={styles.fill} />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: space.lg } });
