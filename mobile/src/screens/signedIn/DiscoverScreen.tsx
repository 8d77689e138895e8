import { canDiscover } from '@running-routes/core/contract';
import type { ReactElement } from 'react';
import { LockPanel } from '../../components/discover/LockPanel';
import { RouteFinder } from '../../components/discover/RouteFinder';
import { useAccount } from '../../hooks/account';

export function DiscoverScreen(): ReactElement {
  return canDiscover(useAccount()) ? <RouteFinder /> : <LockPanel />;
}
