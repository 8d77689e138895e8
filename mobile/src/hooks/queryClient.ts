import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { showToast } from '../components/ui';
import { failureMessage } from '../i18n';
import { useSession } from '../stores/session';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set where the screen shows the error itself. Any other failed mutation raises a toast. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

export function showFailure(error: unknown): void {
  showToast({ tone: 'error', message: failureMessage(error) });
}

// By default a change reaches the screen after a timer, and so a tapped star misses a frame.
notifyManager.setScheduler(queueMicrotask);

// TanStack would hold calls back while offline, and retry them, behind a spinner. We want the
// failure at once, so that the screen can say what is wrong.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      if (!mutation.meta?.showsOwnError) showFailure(error);
    },
  }),
});

// No answer given to one account may be shown to the next.
useSession.subscribe(({ session }, previous) => {
  if (previous.session && session?.user.id !== previous.session.user.id) queryClient.clear();
});
