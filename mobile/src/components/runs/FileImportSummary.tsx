import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dismissImportSummary, useFileImport } from '../../hooks/fileImport';
import { failureMessage, useFigures, useText } from '../../i18n';
import { colours, radius, space } from '../../theme';
import { Button, Dialog, Icon, Notice, Tappable, Text, type IconName } from '../ui';
import { skipGroups, type SkipGroup } from './skipGroups';

const FIRST_NAMES = 3;
const MORE_NAMES = 50;

function Total(props: { icon: IconName; label: string; count: number }): ReactElement {
  const count = useFigures().number(props.count);
  return (
    <View accessible role="group" aria-label={`${props.label}: ${count}`} style={styles.row}>
      <Icon name={props.icon} colour={colours.link} />
      <Text style={styles.label}>{props.label}</Text>
      <Text variant="heading">{count}</Text>
    </View>
  );
}

function SkipReason({ reason, files }: SkipGroup): ReactElement {
  const text = useText().fileImport;
  const { number } = useFigures();
  const [shown, setShown] = useState(FIRST_NAMES);
  // The workouts of an Apple Health export all have its name.
  const names = [...new Set(files)];
  return (
    <View style={styles.reason}>
      <View style={styles.row}>
        <Text variant="small" bold style={styles.label}>
          {reason}
        </Text>
        <Text variant="small" bold style={styles.count}>
          {number(files.length)}
        </Text>
      </View>
      {names.slice(0, shown).map((name) => (
        <Text key={name} variant="caption" colour={colours.mutedText}>
          {name}
        </Text>
      ))}
      {names.length > shown && (
        <Tappable onPress={() => setShown(shown + MORE_NAMES)}>
          <Text variant="small" colour={colours.link}>
            {text.andMore(number(names.length - shown))}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

/** It waits for its screen to be in front, so that it interrupts nothing else. */
export function FileImportSummary(): ReactElement | null {
  const summary = useFileImport((state) => state.summary);
  const catalogue = useText();
  const isFocused = useIsFocused();
  if (!summary || !isFocused) return null;

  const text = catalogue.fileImport;
  const { added, alreadyThere, skipped, isComplete, error } = summary;
  return (
    <Dialog title={isComplete ? text.finished : text.stopped} onClose={dismissImportSummary}>
      {!!error && <Notice tone="error" message={failureMessage(error, catalogue)} />}
      <View style={styles.totals}>
        <Total icon="checkmark-circle-outline" label={text.imported} count={added} />
        <Total icon="copy-outline" label={text.alreadyThere} count={alreadyThere} />
        <Total icon="remove-circle-outline" label={text.skipped} count={skipped.length} />
        {skipGroups(skipped, text).map((group) => (
          <SkipReason key={group.reason} {...group} />
        ))}
      </View>
      <Button label={text.done} onPress={dismissImportSummary} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  count: { flexShrink: 0 },
  reason: { gap: 2, padding: space.md, borderRadius: radius.md, backgroundColor: colours.shade },
});
