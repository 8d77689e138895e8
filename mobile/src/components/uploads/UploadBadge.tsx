import type { ReactElement } from 'react';
import type { RecordedRun, Run } from '../../hooks/runs';
import { useUploadStatus } from '../../hooks/uploads';
import { useText } from '../../i18n';
import { colours } from '../../theme';
import { Badge } from '../ui';

function StatusBadge({ run }: { run: RecordedRun }): ReactElement | null {
  const { state } = useUploadStatus(run);
  const { states } = useText().uploads;
  if (state === 'none') return null;
  return <Badge label={states[state]} colour={state === 'failed' ? colours.amber : undefined} />;
}

export function UploadBadge({ run }: { run: Run }): ReactElement | null {
  return run.source === 'recorded' ? <StatusBadge run={run} /> : null;
}
