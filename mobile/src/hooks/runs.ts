import type { FullRoute } from '@running-routes/core/contract';
import type { RoutePoint } from '@running-routes/core/geo';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../api';
import { runStorage, type Run, type RunLibrary } from '../device/runStorage';
import { addDownload, downloadOf, libraryQuery, runKeys } from './runLibrary';

export type { DownloadedRun, RecordedRun, Run } from '../device/runStorage';

export function useRunLibrary(): UseQueryResult<RunLibrary> {
  return useQuery(libraryQuery);
}

/** Its data is null when this device has no such run. */
export function useRun(runId: string): UseQueryResult<Run | null> {
  return useQuery({
    ...libraryQuery,
    select: ({ runs }) => runs.find(({ id }) => id === runId) ?? null,
  });
}

export function useRunPoints(runId: string): UseQueryResult<RoutePoint[]> {
  return useQuery({
    queryKey: runKeys.points(runId),
    queryFn: () => runStorage.readPoints(runId),
    staleTime: Infinity,
    // A long run is tens of megabytes when unpacked, and quick to read again.
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useDownloadedRun(routeId: string): Run | undefined {
  return useQuery({ ...libraryQuery, select: ({ runs }) => downloadOf(runs, routeId) }).data;
}

export function useDownload(): UseMutationResult<Run, Error, FullRoute> {
  return useMutation({
    mutationFn: addDownload,
    // The count is only a statistic: the download neither waits for it nor fails with it.
    onSuccess: (_run, route) => void Promise.allSettled([api.routes.countDownload(route.id)]),
  });
}
