import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openEmbedded } from '../database';

/** Creating a database takes seconds and copying one does not, so tests copy this one. */
export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const templateDir = await mkdtemp(join(tmpdir(), 'running-routes-template-'));
  await (await openEmbedded(templateDir)).destroy();
  project.provide('engine', { name: 'embedded', templateDir });
  return () => rm(templateDir, { recursive: true });
}
