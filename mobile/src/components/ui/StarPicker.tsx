import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** What a screen reader says for each star. */
  starLabel: (stars: number) => string;
  value: number | null;
  /** Tapping the chosen star again gives null. */
  onChange: (stars: number | null) => void;
}

export function StarPicker({ label, starLabel, value, onChange }: Props): ReactElement {
  const choose = (stars: number): void => {
    void selectionAsync();
    onChange(stars === value ? null : stars);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {[1, 2, 3, 4, 5].map((stars) => (
        <Tappable
          key={stars}
          role="radio"
          aria-label={starLabel(stars)}
          aria-checked={stars === value}
          onPress={() => choose(stars)}
          style={styles.star}
        >
          <Icon
            name={stars <= (value ?? 0) ? 'star' : 'star-outline'}
            size={32}
            colour={colours.amber}
          />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, star: { alignItems: 'center' } });
