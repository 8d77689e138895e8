import { decodePreview } from '@running-routes/core/geo';
import { useMemo, useState, type ReactElement } from 'react';
import { FailurePanel } from '../../components/FailurePanel';
import { CourseMap } from '../../components/map/CourseMap';
import { RatingPanel } from '../../components/ratings/RatingPanel';
import { DamageNotice } from '../../components/runs/DamageNotice';
import { ElevationPanel } from '../../components/runs/ElevationPanel';
import { ExportGpxButton } from '../../components/runs/ExportGpxButton';
import { FavouriteButton } from '../../components/runs/FavouriteButton';
import { runHeading } from '../../components/runs/runHeading';
import { RunRemoval } from '../../components/runs/RunRemoval';
import { DetailPage, MessagePanel, Spinner, SubPage, Text } from '../../components/ui';
import { UploadSection } from '../../components/uploads/UploadSection';
import { DamagedRunError } from '../../device/runStorage';
import { useRun, useRunPoints, type Run } from '../../hooks/runs';
import { useFigures, useText } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenParams';

function RunDetail({ run, onRemoved }: { run: Run; onRemoved: () => void }): ReactElement {
  const text = useText();
  const heading = runHeading(run, text, useFigures());
  const { data: points, error, refetch } = useRunPoints(run.id);
  const isDamaged = error instanceof DamagedRunError;
  // The list's rough line is better than no map.
  const line = useMemo(
    () => (isDamaged ? decodePreview(run.preview) : points),
    [isDamaged, run.preview, points],
  );
  const { source: kind } = run;

  const actions = (
    <>
      {points && <ExportGpxButton title={run.title ?? heading.title} points={points} />}
      <FavouriteButton runId={run.id} />
    </>
  );
  const standIn = error ? <FailurePanel error={error} onRetry={refetch} compact /> : <Spinner />;
  return (
    <DetailPage
      {...heading}
      kind={kind}
      actions={actions}
      map={line ? <CourseMap points={line} kind={kind} /> : standIn}
    >
      {isDamaged && (
        <DamageNotice message={text.errors.run_damaged} runIds={[run.id]} onRemoved={onRemoved} />
      )}
      {kind === 'downloaded' && !!run.description && <Text>{run.description}</Text>}
      {points && <ElevationPanel points={points} kind={kind} elevationGainM={run.elevationGainM} />}
      {kind === 'downloaded' && <RatingPanel routeId={run.sharedRouteId} />}
      {!isDamaged && <UploadSection run={run} />}
      <RunRemoval run={run} onRemoved={onRemoved} />
    </DetailPage>
  );
}

export function RunDetailScreen({ route, navigation }: ScreenProps<'RunDetail'>): ReactElement {
  const text = useText();
  const { data, error, refetch } = useRun(route.params.runId);
  // A deleted run stays on screen while the screen slides away.
  const [lastSeen, setLastSeen] = useState(data);
  if (data && data !== lastSeen) setLastSeen(data);
  const run = data ?? (lastSeen?.id === route.params.runId ? lastSeen : null);
  if (run) return <RunDetail run={run} onRemoved={() => navigation.goBack()} />;

  return (
    <SubPage title={text.common.tabs.MyRuns}>
      {data === null ? (
        <MessagePanel
          icon="help-circle-outline"
          title={text.runs.gone}
          message={text.runs.goneHint}
        />
      ) : error ? (
        <FailurePanel error={error} onRetry={refetch} />
      ) : (
        <Spinner />
      )}
    </SubPage>
  );
}
