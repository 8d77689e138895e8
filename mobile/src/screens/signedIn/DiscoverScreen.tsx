import { useIsFocused } from '@react-navigation/native';
import { canDiscover } from '@running-routes/core/contract';
import { useState, type ReactElement } from 'react';
import { LockPanel } from '../../components/discover/LockPanel';
import { RouteFinder } from '../../components/discover/RouteFinder';
import { PausedWhenCovered } from '../../components/ui';
import { useAccount } from '../../hooks/account';

export function DiscoverScreen(): ReactElement {
  const isUnlocked = canDiscover(useAccount());
  const isFocused = useIsFocused();
  const [wasOpen, setWasOpen] = useState(false);
  // An upload unlocks this tab in the background. The finder asks for the location, so it waits
  // until the tab is looked at.
  const isOpen = isUnlocked && (isFocused || wasOpen);
  if (isOpen !== wasOpen) setWasOpen(isOpen);
  if (!isOpen) return <LockPanel />;
  return (
    <PausedWhenCovered>
      <RouteFinder />
    </PausedWhenCovered>
  );
}
