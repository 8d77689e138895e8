import { DISTANCE_PRESETS, presetRange, type DistancePreset } from '@running-routes/core/filters';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFigures, useText } from '../../i18n';
import { colours, space } from '../../theme';
import { ChipChoice, choicesFrom, Field, Input, isCramped, SheetTextInput, Text } from '../ui';
import type { TypedBounds } from './useTypedBounds';

export function DistanceField({ bounds }: { bounds: TypedBounds }): ReactElement {
  const text = useText();
  const { units } = useFigures();
  const { entries, problem } = bounds;
  const chosen = DISTANCE_PRESETS.find((preset) => {
    const { minM, maxM } = presetRange(preset, units);
    return entries.minM.metres === minM && entries.maxM.metres === maxM;
  });
  const toggle = (preset: DistancePreset | undefined): void =>
    bounds.fill(preset && preset !== chosen ? presetRange(preset, units) : {});

  return (
    <Field label={text.common.distance} error={problem}>
      <ChipChoice
        label={text.filters.presetsLabel}
        choices={choicesFrom(text.filters.presets[units])}
        value={chosen}
        onChange={toggle}
      />
      <View style={styles.inputs}>
        {(['minM', 'maxM'] as const).map((bound) => (
          <View key={bound} style={isCramped() ? styles.whole : styles.half}>
            <Input
              component={SheetTextInput}
              label={text.filters.bounds[bound].label}
              value={entries[bound].typed}
              onChangeText={(typed) => bounds.type(bound, typed)}
              placeholder={text.filters.any}
              invalid={!!problem && entries[bound].typed !== ''}
              inputMode="decimal"
              returnKeyType="done"
              trailing={
                <Text variant="small" colour={colours.mutedText} style={styles.units}>
                  {units} {text.filters.bounds[bound].short}
                </Text>
              }
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flex: 1 },
  whole: { width: '100%' },
  units: { flexShrink: 0 },
});
