import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/splash-icon.png';
import { useText } from '../../i18n';
import { space } from '../../theme';
import { Point, Text } from '../ui';

const PITCH = [
  ['watch', 'watch-outline'],
  ['share', 'cloud-upload-outline'],
  ['discover', 'compass-outline'],
] as const;

/** What the app is. `compact` is its name alone, which keeps a field above the keyboard. */
export function Welcome({ compact }: { compact: boolean }): ReactElement {
  const text = useText();
  return (
    <View style={styles.welcome}>
      {!compact && <Image source={logo} style={styles.logo} alt="" aria-hidden />}
      <Text role="heading" variant="title" centred>
        {text.common.appName}
      </Text>
      {!compact &&
        PITCH.map(([point, icon]) => (
          <Point key={point} icon={icon}>
            {text.signIn.pitch[point]}
          </Point>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.md },
  logo: { width: 132, height: 132, alignSelf: 'center' },
});
