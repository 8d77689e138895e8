import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, type ReactNode } from 'react';

const NEVER = new Promise<never>(() => undefined);

function Gate({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  return isOpen ? children : use(NEVER);
}

/**
 * A browser gives a covered screen no size. A list would measure every card as 0 high and lose its
 * place, and a sheet would sink, so they are suspended until their screen is back.
 */
export function PausedWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return (
    <Suspense>
      <Gate isOpen={useIsFocused()}>{children}</Gate>
    </Suspense>
  );
}
