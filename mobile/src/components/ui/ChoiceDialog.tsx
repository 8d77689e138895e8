import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { colours, space } from '../../theme';
import { Button } from './Button';
import type { ChoiceProps } from './choices';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A short list in which one tap chooses and closes. */
export function ChoiceDialog<Value>(
  props: ChoiceProps<Value> & { onClose: () => void },
): ReactElement {
  const text = useText();
  const choose = (value: Value): void => {
    props.onChange(value);
    props.onClose();
  };
  return (
    <Dialog title={props.label} onClose={props.onClose}>
      <View role="radiogroup" aria-label={props.label}>
        {props.choices.map(({ value, label }) => {
          const chosen = value === props.value;
          return (
            <Tappable
              key={label}
              role="radio"
              aria-checked={chosen}
              onPress={() => choose(value)}
              style={styles.choice}
            >
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                colour={chosen ? colours.link : colours.placeholder}
              />
              <Text>{label}</Text>
            </Tappable>
          );
        })}
      </View>
      <Button variant="outline" label={text.common.cancel} onPress={props.onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
  },
});
