/** Reads a command's arguments. When that throws, says why, shows the usage and exits with 2. */
export function readOrShowUsage<Arguments>(usage: string, read: () => Arguments): Arguments {
  try {
    return read();
  } catch (error) {
    console.error(`${(error as Error).message}\n${usage}`);
    process.exit(2);
  }
}
