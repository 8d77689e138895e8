import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};

function isFocusLost(): boolean {
  const focused = document.activeElement;
  return !focused || focused === document.body || !!focused.closest('[inert]');
}

/**
 * Keeps the keyboard out of a covered screen. A screen that comes to the front takes the focus:
 * on the control that last had it, or else at its top.
 */
export function ScreenFocus({ children }: { children: ReactElement }): ReactElement {
  const isInFront = useIsFocused();
  const screen = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isInFront || !screen.current) return;
    if (isFocusLost()) lastFocused.current?.focus({ preventScroll: true });
    if (isFocusLost()) screen.current.focus();
  }, [isInFront]);
  return (
    <div
      ref={screen}
      inert={!isInFront}
      tabIndex={-1}
      style={FILL}
      // React also reports the focus in a dialog, which the page holds elsewhere.
      onFocus={({ target, currentTarget }) => {
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
    >
      {children}
    </div>
  );
}
