import type { Catalogue } from './en';
import { currentText } from './language';

export type FailureCode = keyof Catalogue['errors'];

/** Words anything that was thrown, by its `code`. */
export function failureMessage(error: unknown, text: Catalogue = currentText()): string {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  const isKnown = typeof code === 'string' && Object.hasOwn(text.errors, code);
  return text.errors[isKnown ? (code as FailureCode) : 'unexpected'];
}
