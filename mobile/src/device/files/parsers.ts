class ParsersMissingError extends Error {
  readonly code = 'unreachable';
}

/** Large, and not needed to open the app. A browser fetches them from the server. */
export async function loadParsers(): Promise<typeof import('@running-routes/core/files')> {
  try {
    return await import('@running-routes/core/files');
  } catch (cause) {
    throw new ParsersMissingError('Could not fetch the file parsers', { cause });
  }
}
