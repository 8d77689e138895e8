import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { config } from '../../config';
import { useAccessSettings, useWorkoutAccess } from '../../hooks/workoutSync';
import { useText } from '../../i18n';
import { MessagePanel } from '../ui';

/** Says why no runs come from the watch. `compact` is for above a list that has other runs. */
export function WorkoutAccessPanel({ compact }: { compact?: boolean }): ReactElement | null {
  const { denied, unavailable } = useText().workouts;
  const access = useWorkoutAccess();
  const settings = useAccessSettings();
  const isAndroid = Platform.OS === 'android';

  if (access === 'denied') {
    const directions = isAndroid ? denied.android : denied.ios;
    return (
      <MessagePanel
        icon="watch-outline"
        title={denied.title}
        message={config.localMode ? denied.samples : directions}
        actions={[{ label: denied.open, onPress: settings.mutate }]}
        compact={compact}
      />
    );
  }
  // Someone whose runs come from files needs no reminder that there is no watch.
  if (access !== 'unavailable' || compact) return null;
  return (
    <MessagePanel
      icon="document-outline"
      title={unavailable.title}
      message={isAndroid ? unavailable.android : unavailable.other}
    />
  );
}
