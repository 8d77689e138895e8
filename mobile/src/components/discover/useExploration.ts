import { useCallback, useEffect, useReducer, useState, type Dispatch } from 'react';
import { openAppSettings } from '../../device/appSettings';
import { useIsOnline } from '../../device/connectivity';
import { findPosition, type LocationFailure } from '../../device/location';
import { currentText } from '../../i18n';
import { lastView } from '../../stores/discover';
import { showToast } from '../ui';
import { beginExploring, explore, type Exploration, type Move } from './exploration';

function explainFailure(failure: LocationFailure): void {
  const { discover, common } = currentText();
  const settings = openAppSettings && { label: common.tabs.Settings, onPress: openAppSettings };
  showToast({
    icon: 'locate',
    message: discover.location[failure],
    action: failure === 'denied' ? settings : undefined,
  });
}

export interface Explorer {
  state: Exploration;
  move: Dispatch<Move>;
  isLocating: boolean;
  goToUser(): Promise<void>;
}

/** Opens at once on the last view, and goes to the user if their position comes in time. */
export function useExploration(): Explorer {
  const isOnline = useIsOnline();
  const [state, move] = useReducer(explore, null, () => beginExploring(lastView.read(), isOnline));
  const [isLocating, setLocating] = useState(false);

  const locate = useCallback(async (): Promise<LocationFailure | undefined> => {
    const position = await findPosition();
    if (typeof position === 'string') return position;
    move({ type: 'located', position });
    return undefined;
  }, []);
  useEffect(() => void locate(), [locate]);

  const hasChosenView = state.area.kind !== 'world' || state.offersSearch;
  useEffect(() => {
    if (hasChosenView) lastView.write(state.view);
  }, [hasChosenView, state.view]);

  async function goToUser(): Promise<void> {
    move({ type: 'locating' });
    setLocating(true);
    const failure = await locate();
    setLocating(false);
    if (failure) explainFailure(failure);
  }
  return { state, move, isLocating, goToUser };
}
