/** On a phone the parsers are part of the app. */
export function useParserPreload(): void {}
