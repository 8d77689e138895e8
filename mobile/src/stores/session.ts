import type { Session, User } from '@running-routes/core/contract';
import { create } from 'zustand';
import { tokenVault } from '../device/tokenVault';
import { persistedStore } from './persistedStore';

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

/** Lets the app open offline. */
const useLastUser = persistedStore<{ user: User | null }>('account', { user: null });

/** Call after `loadPersistedStores`. A keychain outlives the app, so a token alone is no session. */
export async function resumeSession(): Promise<void> {
  const { user } = useLastUser.getState();
  const token = user && (await tokenVault.read());
  useSession.setState({ session: user && token ? { token, user } : null });
}

export async function beginSession(session: Session): Promise<void> {
  await tokenVault.write(session.token);
  await useLastUser.save({ user: session.user });
  useSession.setState({ session });
}

/** Takes in a fresh answer from the server, unless it is for an account that has since left. */
export async function rememberUser(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id) return;
  useSession.setState({ session: { ...session, user } });
  // Only a copy: the next answer from the server mends it.
  await Promise.allSettled([useLastUser.save({ user })]);
}

export async function endSession(): Promise<void> {
  useSession.setState({ session: null });
  await Promise.allSettled([tokenVault.clear(), useLastUser.save({ user: null })]);
}

export function currentUserId(): string | undefined {
  return useSession.getState().session?.user.id;
}
