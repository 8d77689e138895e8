import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RecordedRun, Run } from '../../hooks/runs';
import { useUploadStatus } from '../../hooks/uploads';
import { useText } from '../../i18n';
import { Button, Notice } from '../ui';
import { PendingUpload } from './PendingUpload';

function RecordedRunSection({ run }: { run: RecordedRun }): ReactElement {
  const status = useUploadStatus(run);
  const navigation = useNavigation();
  const words = useText().uploads;
  const openForm = (): void => navigation.navigate('Upload', { runId: run.id });

  if (status.state === 'none') {
    return <Button icon="cloud-upload-outline" label={words.upload} onPress={openForm} />;
  }
  if (status.state === 'uploaded') {
    const view = (): void => navigation.navigate('SharedRoute', { routeId: status.routeId });
    return (
      <Notice
        icon="cloud-done"
        message={words.states.uploaded}
        action={{ label: words.view, onPress: view }}
      />
    );
  }
  return <PendingUpload workoutHash={run.workoutHash} onEdit={openForm} />;
}

/** Run Detail's part about sharing: the Upload button, or where the upload stands. */
export function UploadSection({ run }: { run: Run }): ReactElement | null {
  return run.source === 'recorded' ? <RecordedRunSection run={run} /> : null;
}
