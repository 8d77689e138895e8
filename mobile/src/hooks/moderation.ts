import type { ReportRequest } from '@running-routes/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../api';
import { queryClient } from './queryClient';
import { routeKeys } from './routeKeys';

function refreshSearches(): void {
  void queryClient.invalidateQueries({ queryKey: routeKeys.searches });
}

export function useReporting(routeId: string): UseMutationResult<void, Error, ReportRequest> {
  return useMutation({
    mutationFn: (report: ReportRequest) => api.moderation.report(routeId, report),
    onSuccess: refreshSearches,
    meta: { showsOwnError: true },
  });
}

export function useUnblocking(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.moderation.unblockAuthors(),
    onSuccess: refreshSearches,
  });
}
