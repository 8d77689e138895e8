import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../../testing';

/** The path of a new file for a setting to name. */
export function fileHolding(content: string | Buffer): string {
  const path = join(scratchFolder(), 'setting');
  writeFileSync(path, content);
  return path;
}
