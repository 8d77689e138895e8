import { usePreferences } from '../stores/preferences';
import { en, type Catalogue } from './en';
import { currentText } from './language';

export type FailureCode = keyof Catalogue['errors'];

export function failureCode(error: unknown): FailureCode {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  const isKnown = typeof code === 'string' && Object.hasOwn(en.errors, code);
  return isKnown ? (code as FailureCode) : 'unexpected';
}

/** Words anything that was thrown, by its `code`. */
export function failureMessage(error: unknown, text: Catalogue = currentText()): string {
  const isInMiles = usePreferences.getState().units === 'mi';
  return { ...text.errors, ...(isInMiles && text.errorsInMiles) }[failureCode(error)];
}
