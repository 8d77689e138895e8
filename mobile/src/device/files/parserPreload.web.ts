import { useEffect } from 'react';
import { loadParsers } from './parsers';

const ONCE_OPEN_MS = 2000;

/** Fetches the parsers once the app is open, so that import and export go on working offline. */
export function useParserPreload(): void {
  useEffect(() => {
    const timer = setTimeout(() => void Promise.allSettled([loadParsers()]), ONCE_OPEN_MS);
    return () => clearTimeout(timer);
  }, []);
}
