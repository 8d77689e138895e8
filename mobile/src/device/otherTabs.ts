/** Calls back when another browser tab has written to this AsyncStorage key. */
export const onStoredElsewhere: (key: string, listener: () => unknown) => void = () => {
  // A phone runs the app once.
};

/** Gives a function that calls `listener` in every other browser tab. */
export const shareWithOtherTabs: <News>(
  topic: string,
  listener: (news: News) => void,
) => (news: News) => void = () => () => undefined;
