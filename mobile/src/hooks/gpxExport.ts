import type { RoutePoint } from '@running-routes/core/geo';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { gpxFileName } from '../device/files/gpxFileName';
import { loadParsers } from '../device/files/parsers';
import { shareGpx } from '../device/files/shareGpx';

export interface ExportedRoute {
  title: string;
  points: readonly RoutePoint[];
}

async function exportGpx(route: ExportedRoute): Promise<void> {
  const { writeGpx } = await loadParsers();
  await shareGpx(gpxFileName(route.title), writeGpx(route));
}

export function useGpxExport(): UseMutationResult<void, Error, ExportedRoute> {
  return useMutation({ mutationFn: exportGpx, gcTime: 0 });
}
