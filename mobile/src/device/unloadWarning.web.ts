import { useEffect } from 'react';

/** Makes the browser ask before it reloads or closes the page. */
export function useUnloadWarning(hasUnsavedText: boolean): void {
  useEffect(() => {
    if (!hasUnsavedText) return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasUnsavedText]);
}
