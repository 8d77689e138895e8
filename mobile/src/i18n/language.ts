import { LANGUAGES, type Language, type User } from '@running-routes/core/contract';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { usePreferences } from '../stores/preferences';
import { de } from './de';
import { en, type Catalogue } from './en';

export const CATALOGUES: Record<Language, Catalogue> = { en, de };

/** Asking the system is slow. Its language is changed elsewhere, so it holds until the user leaves. */
let systemLanguage: Language | undefined;
AppState.addEventListener('change', () => (systemLanguage = undefined));

function readSystemLanguage(): Language {
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find((code): code is Language => LANGUAGES.some((l) => l === code)) ?? 'en';
}

function languageFor(locale: User['locale']): Language {
  return locale === 'system' ? (systemLanguage ??= readSystemLanguage()) : locale;
}

export function useActiveLanguage(): Language {
  return languageFor(usePreferences((preferences) => preferences.locale));
}

export function useText(): Catalogue {
  return CATALOGUES[useActiveLanguage()];
}

/** `useText` for code outside React. */
export function currentText(): Catalogue {
  return CATALOGUES[languageFor(usePreferences.getState().locale)];
}
