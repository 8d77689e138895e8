/** A phone works a focused radio button or tab itself. */
export const choiceKeys = {};
