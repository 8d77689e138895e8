import { persistedStore } from './persistedStore';

export const useFavourites = persistedStore<{ runIds: string[] }>('favourites', { runIds: [] });

export function useIsFavourite(runId: string): boolean {
  return useFavourites(({ runIds }) => runIds.includes(runId));
}

export async function markFavourite(runId: string, isFavourite: boolean): Promise<void> {
  const { runIds } = useFavourites.getState();
  if (runIds.includes(runId) === isFavourite) return;
  await useFavourites.save({
    runIds: isFavourite ? [...runIds, runId] : runIds.filter((id) => id !== runId),
  });
}
