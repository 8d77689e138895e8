import { useEffect } from 'react';
import { useActiveLanguage } from '../i18n';

/** Screen readers pick their voice by the page's language. */
export function useDocumentLanguage(): void {
  const language = useActiveLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
