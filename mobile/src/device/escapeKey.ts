/** A phone has its back button for this. */
export const useEscapeKey: (onEscape: (() => void) | undefined) => void = () => undefined;
