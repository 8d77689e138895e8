import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colours, space } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** react-native-web's name for the thumb's colour while on. */
const WEB_THUMB = { activeThumbColor: colours.text };

/** The whole row takes taps; for screen readers and keyboards there is only the switch. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Tappable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text bold>{label}</Text>
        {hint && (
          <Text variant="small" colour={colours.mutedText}>
            {hint}
          </Text>
        )}
      </Tappable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colours.border, true: colours.button }}
        thumbColor={colours.text}
        style={styles.switch}
        {...WEB_THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  switch: { height: 28 },
});
