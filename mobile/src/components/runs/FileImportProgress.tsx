import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileImport } from '../../hooks/fileImport';
import { useFigures, useText } from '../../i18n';
import { colours, space } from '../../theme';
import { Button, Text } from '../ui';

export function FileImportProgress(): ReactElement | null {
  const running = useFileImport((state) => state.running);
  const text = useText().fileImport;
  const { number } = useFigures();
  if (!running) return null;

  const percent = Math.round(running.share * 100);
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="small" bold>
            {text.readingFile(number(running.fileNumber), number(running.fileCount))}
          </Text>
          <Text variant="caption">{text.importedSoFar(number(running.added))}</Text>
        </View>
        <Button variant="link" label={text.stop} onPress={running.stop} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={text.action}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.input },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter },
  words: { flex: 1, paddingVertical: space.sm },
  fill: { height: space.xs, backgroundColor: colours.link },
});
