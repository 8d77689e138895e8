export type { Catalogue } from './en';
export { failureCode, failureMessage, type FailureCode } from './failureMessage';
export { useFigures, type Figures } from './figures';
export { currentText, useActiveLanguage, useText } from './language';
