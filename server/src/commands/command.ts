function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { code, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Set PORT to another, or to 0 for any.`;
  const reason = error.message || code || error.name;
  return error.cause ? `${reason}: ${explain(error.cause)}` : reason;
}

/** Runs a command, and ends the process with the reason rather than a stack when it fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  });
}
