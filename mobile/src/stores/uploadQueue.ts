import type { RouteDetails } from '@running-routes/core/contract';
import { persistedStore } from './persistedStore';

/** One account's sharing of one run. */
export interface UploadKey {
  userId: string;
  workoutHash: string;
}

/** What the form was given. The points stay in the run's storage, which keeps the queue small. */
export interface UploadRequest {
  details: RouteDetails;
  isTrimmed: boolean;
}

export interface Schedule {
  dueAt: number;
  failedTries: number;
}

export interface PendingUpload extends Schedule {
  request: UploadRequest;
  /** Stored before each try, so that even after a kill we know that one may have arrived. */
  triedAt?: number;
  /** The error code with which the queue gave up. */
  failure?: string;
}

/** The route of a cancelled upload may have arrived, and must then be deleted. */
export interface Withdrawal extends Schedule {
  title: string;
  triedAt: number;
  /** The try shows the exact start and finish, so a later upload must not be mistaken for it. */
  wasUntrimmed?: boolean;
}

export interface RunUpload {
  routeId?: string;
  pending?: PendingUpload;
  /** Always done before `pending`, which the server would otherwise refuse as a duplicate. */
  withdrawal?: Withdrawal;
}

/** By workout hash. */
export type AccountUploads = Record<string, RunUpload>;

interface Queue {
  byUserId: Record<string, AccountUploads>;
}

const NO_UPLOADS: AccountUploads = {};
const NOT_SHARED: RunUpload = {};

export const useUploadQueue = persistedStore<Queue>('uploads', { byUserId: {} });

export function uploadsOf(userId: string, queue = useUploadQueue.getState()): AccountUploads {
  return queue.byUserId[userId] ?? NO_UPLOADS;
}

export function uploadOf({ userId, workoutHash }: UploadKey, queue?: Queue): RunUpload {
  return uploadsOf(userId, queue)[workoutHash] ?? NOT_SHARED;
}

function without<Value>(record: Record<string, Value>, left: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== left));
}

export function changeUpload(key: UploadKey, change: RunUpload): Promise<void> {
  const changed = { ...uploadOf(key), ...change };
  const uploads = without(uploadsOf(key.userId), key.workoutHash);
  if (Object.values(changed).some(Boolean)) uploads[key.workoutHash] = changed;
  const { byUserId } = useUploadQueue.getState();
  return useUploadQueue.save({ byUserId: { ...byUserId, [key.userId]: uploads } });
}

function dueNow(): Schedule {
  return { dueAt: Date.now(), failedTries: 0 };
}

/** When the queue next has something to do for this run. */
export function dueAtOf({ withdrawal, pending }: RunUpload): number | undefined {
  return withdrawal?.dueAt ?? (pending?.failure ? undefined : pending?.dueAt);
}

function withdrawalOnCancel({ pending, withdrawal }: RunUpload): Withdrawal | undefined {
  if (pending?.triedAt === undefined) return withdrawal && { ...withdrawal, ...dueNow() };
  const { details, isTrimmed } = pending.request;
  return { title: details.title, triedAt: pending.triedAt, wasUntrimmed: !isTrimmed, ...dueNow() };
}

export function cancelUpload(key: UploadKey): Promise<void> {
  return changeUpload(key, { pending: undefined, withdrawal: withdrawalOnCancel(uploadOf(key)) });
}

/** For a run that is deleted. A failed upload is never tried again, so it would not notice. */
export async function cancelForEveryAccount(workoutHash: string): Promise<void> {
  for (const userId of Object.keys(useUploadQueue.getState().byUserId)) {
    if (uploadOf({ userId, workoutHash }).pending) await cancelUpload({ userId, workoutHash });
  }
}

/** Replaces an upload that failed. One that is waiting or done stays, so a double tap adds nothing. */
export async function queueUpload(key: UploadKey, request: UploadRequest): Promise<void> {
  const upload = uploadOf(key);
  if (upload.routeId || (upload.pending && !upload.pending.failure)) return;
  const withdrawal = withdrawalOnCancel(upload);
  await changeUpload(key, { pending: { request, ...dueNow() }, withdrawal });
}

export async function retryUpload(key: UploadKey): Promise<void> {
  const { pending } = uploadOf(key);
  if (pending)
    await changeUpload(key, { pending: { ...pending, ...dueNow(), failure: undefined } });
}

export function markUploaded(key: UploadKey, routeId: string): Promise<void> {
  return changeUpload(key, { routeId, pending: undefined });
}

export function routeIdsOf(uploads: AccountUploads): Set<string> {
  return new Set(Object.values(uploads).flatMap(({ routeId }) => routeId ?? []));
}

/** Frees the runs behind these routes to be shared again. */
export async function forgetRoutes(userId: string, routeIds: ReadonlySet<string>): Promise<void> {
  for (const [workoutHash, { routeId }] of Object.entries(uploadsOf(userId))) {
    if (!routeId || !routeIds.has(routeId)) continue;
    await changeUpload({ userId, workoutHash }, { routeId: undefined });
  }
}

export function forgetUploadsOf(userId: string): Promise<void> {
  return useUploadQueue.save({ byUserId: without(useUploadQueue.getState().byUserId, userId) });
}
