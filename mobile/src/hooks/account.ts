import type { ProfileChange, SignInRequest, User } from '@running-routes/core/contract';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api';
import { showToast } from '../components/ui';
import { currentText, useActiveLanguage } from '../i18n';
import { usePreferences, type Preferences } from '../stores/preferences';
import {
  beginSession,
  currentUserId,
  endSession,
  rememberUser,
  useSession,
} from '../stores/session';
import { forgetUploadsOf } from '../stores/uploadQueue';

const accountKeys = { me: ['account', 'me'] as const };

/** The signed-in user, for the signed-in screens. */
export function useAccount(): User {
  const user = useSession(({ session }) => session?.user);
  // A screen can render once more between signing out and leaving.
  const [firstSeen] = useState(user);
  const account = user ?? firstSeen;
  if (!account) throw new Error('useAccount is for signed-in screens');
  return account;
}

/** Re-reads `GET /me`. Call it after anything that changes Pro or the upload count. */
export async function refreshAccount(): Promise<User> {
  const user = await api.accounts.me();
  await rememberUser(user);
  return user;
}

/** Keeps the account fresh at launch, on return to the app and on reconnect. */
export function useAccountRefresh(): void {
  useQuery({ queryKey: accountKeys.me, queryFn: refreshAccount });
}

export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const lang = useActiveLanguage();
  return useMutation({
    mutationFn: (email: string) => api.accounts.requestCode({ email, lang }),
    meta: { showsOwnError: true },
  });
}

async function changeProfile(change: ProfileChange): Promise<void> {
  await rememberUser(await api.accounts.changeProfile(change));
}

/** Preferences apply on this device even offline; the account's copy is for the next device. */
async function changePreferences(change: Partial<Preferences>): Promise<void> {
  await usePreferences.save(change);
  if (useSession.getState().session) await Promise.allSettled([changeProfile(change)]);
}

export function usePreferenceChange(): UseMutationResult<void, Error, Partial<Preferences>> {
  return useMutation({ mutationFn: changePreferences });
}

async function signIn(request: SignInRequest): Promise<void> {
  const session = await api.accounts.signIn(request);
  const { locale, units } = session.user;
  // A language picked on the sign-in screen is newer than the account's.
  const picked = usePreferences.getState().locale;
  await usePreferences.save({ units, locale: picked === 'system' ? locale : picked });
  await beginSession(session);
  if (picked !== 'system' && picked !== locale) await changePreferences({ locale: picked });
}

export function useSignIn(): UseMutationResult<void, Error, SignInRequest> {
  return useMutation({ mutationFn: signIn, meta: { showsOwnError: true } });
}

export function useRename(): UseMutationResult<void, Error, ProfileChange> {
  return useMutation({ mutationFn: changeProfile, meta: { showsOwnError: true } });
}

/** Signing out must work offline too, so it does not wait for the server. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api.accounts.signOut(), endSession()]);
}

async function deleteAccount(): Promise<void> {
  const userId = currentUserId();
  await api.accounts.deleteAccount();
  await Promise.allSettled([endSession(), userId && forgetUploadsOf(userId)]);
  showToast({ message: currentText().settings.accountDeleted });
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: deleteAccount });
}
