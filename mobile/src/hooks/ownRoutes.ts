import type { SharedRoute } from '@running-routes/core/contract';
import { bboxCentre, bboxOf, decodePreview, metresBetween } from '@running-routes/core/geo';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, failedWith } from '../api';
import type { RecordedRun } from '../device/runStorage';
import { rememberUser, useSession } from '../stores/session';
import {
  dueAtOf,
  forgetRoutes,
  markUploaded,
  routeIdsOf,
  uploadOf,
  uploadsOf,
  useUploadQueue,
  type RunUpload,
  type UploadKey,
} from '../stores/uploadQueue';
import { refreshAccount, useAccount } from './account';
import { queryClient } from './queryClient';
import { routeKeys } from './routeKeys';

/** The trim moves the middle of a line's box by less than this. */
const SAME_MIDDLE_WITHIN_M = 400;

/** Also drops the status of uploads that were deleted on another device, or by the moderator. */
async function readOwnRoutes(userId: string): Promise<SharedRoute[]> {
  // Taken before asking, since an upload that ends meanwhile may be missing from the answer.
  const gone = routeIdsOf(uploadsOf(userId));
  const routes = await api.routes.mine();
  for (const { id } of routes) gone.delete(id);
  await Promise.allSettled([forgetRoutes(userId, gone)]);
  return routes;
}

function ownRoutesQuery(userId: string): UseQueryOptions<SharedRoute[]> {
  return { queryKey: routeKeys.mine, queryFn: () => readOwnRoutes(userId) };
}

export function useOwnRoutes(): UseQueryResult<SharedRoute[]> {
  return useQuery(ownRoutesQuery(useAccount().id));
}

/** Locks or unlocks Discover at once, even if the connection breaks now, and then asks the server. */
export function noteOwnRoutesChanged(userId: string, countChange: number): void {
  const user = useSession.getState().session?.user;
  if (user?.id !== userId) return;
  void rememberUser({ ...user, uploadCount: Math.max(0, user.uploadCount + countChange) });
  // The account first, so that a search that has just been locked is not sent again.
  void Promise.allSettled([refreshAccount()]).then(() =>
    queryClient.invalidateQueries({ queryKey: routeKeys.all }),
  );
}

async function deleteOwnRoute(userId: string, routeId: string): Promise<void> {
  try {
    await api.routes.delete(routeId);
  } catch (error) {
    if (!failedWith(error, 'route_not_found')) throw error;
  }
  queryClient.setQueryData<SharedRoute[]>(routeKeys.mine, (routes) =>
    routes?.filter(({ id }) => id !== routeId),
  );
  await Promise.allSettled([forgetRoutes(userId, new Set([routeId]))]);
  noteOwnRoutesChanged(userId, -1);
}

export function useOwnRouteDeletion(): UseMutationResult<void, Error, string> {
  const userId = useAccount().id;
  return useMutation({ mutationFn: (routeId: string) => deleteOwnRoute(userId, routeId) });
}

/** The routes that no run on this device is known to be behind, and that this one could be. */
function unclaimedRoutesLike(run: RecordedRun, userId: string, routes: SharedRoute[]): string[] {
  const claimed = routeIdsOf(uploadsOf(userId));
  const unclaimed = routes.filter(({ id }) => !claimed.has(id));
  if (unclaimed.length === 0) return [];
  const middle = bboxCentre(bboxOf(decodePreview(run.preview)));
  return unclaimed
    .filter(({ bbox }) => metresBetween(middle, bboxCentre(bbox)) <= SAME_MIDDLE_WITHIN_M)
    .map(({ id }) => id);
}

/** Neither known to be uploaded, nor in the hands of the queue. */
function isUnsettled(upload: RunUpload): boolean {
  return upload.routeId === undefined && dueAtOf(upload) === undefined;
}

async function claimEarlierUpload(key: UploadKey): Promise<null> {
  const [route] = await api.routes.mine(key.workoutHash);
  if (route && isUnsettled(uploadOf(key))) await markUploaded(key, route.id);
  return null;
}

/**
 * Finds the upload of a run that was shared from another device or an earlier installation. The
 * server lists no hashes, so it is asked run by run, and only about a run that is on screen.
 */
export function useEarlierUploadSearch(run: RecordedRun, key: UploadKey): void {
  const mayBeUploaded = useUploadQueue((queue) => isUnsettled(uploadOf(key, queue)));
  const { data: routes = [] } = useQuery({
    ...ownRoutesQuery(key.userId),
    refetchOnMount: false,
    retryOnMount: false,
  });
  const suspects = mayBeUploaded ? unclaimedRoutesLike(run, key.userId, routes) : [];
  useQuery({
    queryKey: ['uploads', 'earlier', key.workoutHash, suspects],
    queryFn: () => claimEarlierUpload(key),
    enabled: suspects.length > 0,
    staleTime: Infinity,
  });
}
