import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its size, so there is nothing to pause. */
export function PausedWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return children;
}
