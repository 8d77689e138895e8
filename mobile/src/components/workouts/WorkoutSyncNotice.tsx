import type { ReactElement } from 'react';
import { StorageError } from '../../device/storageError';
import { refreshWorkouts, useRouteConsent, useSyncState } from '../../hooks/workoutSync';
import { useText } from '../../i18n';
import { useWorkoutLedger, type WaitReason } from '../../stores/workoutLedger';
import { Notice } from '../ui';

/** The import's progress, or what it needs from the user. */
export function WorkoutSyncNotice(): ReactElement | null {
  const { workouts, common, errors } = useText();
  const { progress, failedCount, error } = useSyncState();
  const { access, waiting, storedCount } = useWorkoutLedger();
  const consent = useRouteConsent();
  const countOf = (wanted: WaitReason): number =>
    access === 'granted' ? waiting.filter(({ reason }) => reason === wanted).length : 0;
  const retry = { label: common.retry, onPress: refreshWorkouts };

  if (progress) {
    const { done, total, hasMore } = progress;
    const message = hasMore ? workouts.importingMore(done) : workouts.importing(done, total);
    return <Notice icon="sync" message={message} />;
  }
  if (error) {
    const message = error instanceof StorageError ? errors.storage_failed : workouts.importFailed;
    return <Notice tone="error" message={message} action={retry} />;
  }
  if (countOf('consent_needed') > 0) {
    return (
      <Notice
        icon="map-outline"
        message={workouts.consentNeeded(countOf('consent_needed'))}
        action={{ label: workouts.consent, onPress: consent.mutate, busy: consent.isPending }}
      />
    );
  }
  if (failedCount > 0) {
    return <Notice tone="error" message={workouts.unreadable(failedCount)} action={retry} />;
  }
  if (storedCount === 0 && countOf('no_route') > 0) {
    return <Notice icon="map-outline" message={workouts.withoutRoutes} />;
  }
  return null;
}
