import { useAccountRefresh } from '../hooks/account';

/** The work that goes on in the background for as long as someone is signed in. */
export function SignedInEffects(): null {
  useAccountRefresh();
  return null;
}
