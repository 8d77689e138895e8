import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/splash-icon.png';
import { useText } from '../../i18n';
import { colours, space } from '../../theme';
import { Icon, Text } from '../ui';

const PITCH = [
  ['watch', 'watch-outline'],
  ['share', 'cloud-upload-outline'],
  ['discover', 'compass-outline'],
] as const;

/** What the app is, for someone who has just installed it. */
export function Welcome({ withPitch }: { withPitch: boolean }): ReactElement {
  const text = useText();
  return (
    <View style={styles.welcome}>
      <Image source={logo} style={styles.logo} alt="" aria-hidden />
      <Text role="heading" variant="title" centred>
        {text.common.appName}
      </Text>
      {withPitch &&
        PITCH.map(([point, icon]) => (
          <View key={point} style={styles.point}>
            <Icon name={icon} size={24} colour={colours.link} />
            <Text colour={colours.mutedText}>{text.signIn.pitch[point]}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.md },
  logo: { width: 132, height: 132, alignSelf: 'center' },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
