import type { ReactElement } from 'react';

/** A phone takes covered screens out of reach and moves the focus itself. */
export function ScreenFocus({ children }: { children: ReactElement }): ReactElement {
  return children;
}
