/** Calls back when another browser tab has written to this AsyncStorage key. */
export const onStoredElsewhere: (key: string, listener: () => unknown) => void = () => {
  // A phone runs the app once.
};
