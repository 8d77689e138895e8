import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/ui';
import { useText } from '../i18n';
import { colours } from '../theme';

const BANNER_HEIGHT = 50;

/**
 * The place for an ad vendor's banner. It is told nothing but whether to show, since the stores
 * forbid using health data for advertising.
 */
export function AdBanner({ isPro }: { isPro: boolean }): ReactElement | null {
  const text = useText();
  if (isPro) return null;
  return (
    <View style={styles.banner}>
      <Text variant="caption" colour={colours.mutedText}>
        {text.common.advertisement}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.input,
  },
});
