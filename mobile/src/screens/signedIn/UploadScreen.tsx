import { useCallback, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { FailurePanel } from '../../components/FailurePanel';
import { IconButton, MessagePanel, Spinner, TitleBar } from '../../components/ui';
import { UploadForm } from '../../components/uploads/UploadForm';
import { useRun, useRunPoints } from '../../hooks/runs';
import { useSecretShift } from '../../hooks/uploads';
import { useText } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenParams';

function Content({ runId, onDone }: { runId: string; onDone: () => void }): ReactElement {
  const words = useText().uploads;
  const [run, points, shift] = [useRun(runId), useRunPoints(runId), useSecretShift()];
  if (run.data === null || run.data?.source === 'downloaded') {
    return <MessagePanel icon="cloud-offline-outline" title={words.notUploadable} />;
  }
  if (run.data && points.data && shift.data) {
    return <UploadForm run={run.data} points={points.data} shift={shift.data} onDone={onDone} />;
  }
  const failed = [run, points, shift].find(({ isError }) => isError);
  return failed ? <FailurePanel error={failed.error} onRetry={failed.refetch} /> : <Spinner />;
}

export function UploadScreen({ route, navigation }: ScreenProps<'Upload'>): ReactElement {
  const { runId } = route.params;
  const text = useText();
  const showRun = useCallback(() => navigation.popTo('RunDetail', { runId }), [navigation, runId]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TitleBar
        kind="recorded"
        title={text.uploads.formTitle}
        actions={
          <IconButton icon="close" label={text.common.close} onPress={() => navigation.goBack()} />
        }
      />
      <Content runId={runId} onDone={showRun} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
