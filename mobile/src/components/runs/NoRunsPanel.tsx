import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { startFileImport, useIsImportingFiles } from '../../hooks/fileImport';
import type { SourceChoice } from '../../hooks/runList';
import type { Run } from '../../hooks/runs';
import { useWorkoutSync } from '../../hooks/workoutSync';
import { useText } from '../../i18n';
import { space } from '../../theme';
import { NoMatchesPanel } from '../filters';
import { Button, MessagePanel, Spinner, type ButtonProps } from '../ui';
import { WorkoutAccessPanel } from '../workouts/WorkoutAccessPanel';

function NoRecordings(): ReactElement {
  const { runs, fileImport } = useText();
  const { access, progress } = useWorkoutSync();
  const isImportingFiles = useIsImportingFiles();
  if (progress || isImportingFiles) return <Spinner />;

  const importFiles: ButtonProps = {
    icon: 'add',
    label: fileImport.action,
    onPress: startFileImport,
  };
  if (access === 'granted') {
    return (
      <MessagePanel
        icon="watch-outline"
        title={runs.noRuns}
        message={runs.noRunsHint}
        actions={[importFiles]}
      />
    );
  }
  return (
    <View>
      <WorkoutAccessPanel />
      <View style={styles.importFiles}>
        <Button {...importFiles} variant={access === 'denied' ? 'outline' : 'primary'} />
      </View>
    </View>
  );
}

interface Props {
  source: SourceChoice;
  /** All from that source, none of which is listed. */
  runs: readonly Run[];
}

/** Says why My Runs is empty, and what to do about it. */
export function NoRunsPanel({ source, runs }: Props): ReactElement {
  const text = useText().runs;
  const navigation = useNavigation();
  if (runs.some(({ hidden }) => !hidden)) return <NoMatchesPanel tab="runs" />;
  if (runs.length > 0) {
    return (
      <MessagePanel
        icon="eye-off-outline"
        title={text.allHidden}
        actions={[{ label: text.hiddenRuns, onPress: () => navigation.navigate('HiddenRuns') }]}
      />
    );
  }
  if (source !== 'downloaded') return <NoRecordings />;
  const openDiscover = (): void => navigation.navigate('Tabs', { screen: 'Discover' });
  return (
    <MessagePanel
      icon="download-outline"
      title={text.noDownloads}
      message={text.noDownloadsHint}
      actions={[{ label: text.openDiscover, onPress: openDiscover }]}
    />
  );
}

const styles = StyleSheet.create({
  // In line with the panel's own button.
  importFiles: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320 + 2 * space.lg,
    paddingHorizontal: space.lg,
  },
});
