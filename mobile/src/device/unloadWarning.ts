/** Only a browser can be reloaded, or closed with a question. */
export const useUnloadWarning: (hasUnsavedText: boolean) => void = () => undefined;
