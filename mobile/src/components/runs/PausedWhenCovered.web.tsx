import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, type ReactNode } from 'react';

const NEVER = new Promise<never>(() => undefined);

function Gate({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  return isOpen ? children : use(NEVER);
}

/**
 * A browser gives a covered screen no size. FlashList would measure every card as 0 high, draw ever
 * more of them and lose its place, so it is suspended until its screen is back.
 */
export function PausedWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return (
    <Suspense>
      <Gate isOpen={useIsFocused()}>{children}</Gate>
    </Suspense>
  );
}
