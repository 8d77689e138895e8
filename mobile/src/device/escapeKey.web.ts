import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** While given, and while its screen is in front, `onEscape` answers the Escape key. */
export function useEscapeKey(onEscape: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onEscape) return;
      const listener = ({ key }: KeyboardEvent): unknown => key === 'Escape' && onEscape();
      addEventListener('keyup', listener);
      return () => removeEventListener('keyup', listener);
    }, [onEscape]),
  );
}
