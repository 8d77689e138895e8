import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SecretShift } from '@running-routes/core/sharing';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../device/connectivity';
import type { RecordedRun } from '../device/runStorage';
import { loadSecretShift } from '../stores/secretShift';
import {
  cancelUpload,
  dueAtOf,
  queueUpload,
  retryUpload,
  uploadOf,
  uploadsOf,
  useUploadQueue,
  type AccountUploads,
  type RunUpload,
  type UploadKey,
  type UploadRequest,
} from '../stores/uploadQueue';
import { useAccount } from './account';
import { useEarlierUploadSearch, useOwnRoutes } from './ownRoutes';
import { showFailure } from './queryClient';
import { AT_ONCE, useSending, workOnUpload, workThroughQueue } from './uploadSender';

export type UploadStatus =
  | { state: 'none' }
  | { state: 'queued' | 'uploading'; request: UploadRequest }
  | { state: 'failed'; request: UploadRequest; code: string }
  | { state: 'uploaded'; routeId: string };

function statusOf({ routeId, pending }: RunUpload, isSending: boolean): UploadStatus {
  if (routeId) return { state: 'uploaded', routeId };
  if (!pending) return { state: 'none' };
  const { request, failure } = pending;
  if (failure) return { state: 'failed', request, code: failure };
  return { state: isSending ? 'uploading' : 'queued', request };
}

function useUploadKey(workoutHash: string): UploadKey {
  return { userId: useAccount().id, workoutHash };
}

export function useQueueStatus(workoutHash: string): UploadStatus {
  const key = useUploadKey(workoutHash);
  const upload = useUploadQueue((queue) => uploadOf(key, queue));
  const isSending = useSending((sending) => sending[workoutHash] ?? false);
  return statusOf(upload, isSending);
}

/** Where the signed-in account's sharing of this run stands. */
export function useUploadStatus(run: RecordedRun): UploadStatus {
  useEarlierUploadSearch(run, useUploadKey(run.workoutHash));
  return useQueueStatus(run.workoutHash);
}

/** The workout hashes of the uploads that are queued or have failed. */
export function usePendingUploads(): string[] {
  const userId = useAccount().id;
  const uploads = useUploadQueue((queue) => uploadsOf(userId, queue));
  return Object.keys(uploads).filter((workoutHash) => uploads[workoutHash]?.pending);
}

export function useSecretShift(): UseQueryResult<SecretShift> {
  return useQuery({
    queryKey: ['uploads', 'shift'],
    queryFn: loadSecretShift,
    staleTime: Infinity,
  });
}

/** Queues the run, and is pending during the first try. */
export function useUploadSubmission(
  workoutHash: string,
): UseMutationResult<void, Error, UploadRequest> {
  const key = useUploadKey(workoutHash);
  return useMutation({
    mutationFn: async (request: UploadRequest) => {
      await queueUpload(key, request);
      await workOnUpload(key, Date.now());
    },
    meta: { showsOwnError: true },
  });
}

export function useQueueActions(workoutHash: string): { cancel(): void; retry(): void } {
  const key = useUploadKey(workoutHash);
  return {
    cancel: () => void cancelUpload(key).catch(showFailure),
    retry: () => void retryUpload(key).catch(showFailure),
  };
}

function earliestDueAt(uploads: AccountUploads): number | undefined {
  const times = Object.values(uploads).flatMap((upload) => dueAtOf(upload) ?? []);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** Sends what is waiting at launch, on reconnect and on return to the app, and else when it is due. */
export function useUploadQueueWork(): void {
  const userId = useAccount().id;
  const isOnline = useIsOnline();
  const dueAt = useUploadQueue((queue) => earliestDueAt(uploadsOf(userId, queue)));
  useOwnRoutes();

  useEffect(() => {
    if (!isOnline) return;
    const tryAll = (): void => void workThroughQueue(userId, AT_ONCE).catch(showFailure);
    tryAll();
    // A phone stops the timer below while the app is away.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && tryAll());
    return () => returns.remove();
  }, [userId, isOnline]);

  useEffect(() => {
    if (!isOnline || dueAt === undefined) return;
    const tryDue = (): void => void workThroughQueue(userId, dueAt).catch(showFailure);
    const timer = setTimeout(tryDue, Math.max(0, dueAt - Date.now()));
    return () => clearTimeout(timer);
  }, [userId, isOnline, dueAt]);
}
