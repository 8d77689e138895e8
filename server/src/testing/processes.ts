import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, onTestFinished } from 'vitest';
import { bundleCommand } from '../../scripts/bundle';
import { Client, type Runner, type Transport } from './client';

type Command = 'local' | 'serve' | 'move';

export interface Running {
  /** Standard output and error so far. */
  output: () => string;
  /** Resolves with the exit code, or null after a signal that it did not handle. */
  exited: Promise<number | null>;
  kill: (signal: NodeJS.Signals) => Promise<number | null>;
  /** Resolves with the first match in the output, and rejects when the process ends without one. */
  printed: (pattern: RegExp) => Promise<string>;
}

/** As deep in `server/` as the sources, so that they find their data files. */
const BUNDLES = fileURLToPath(new URL(`../../dist/test-${randomUUID()}`, import.meta.url));
afterAll(() => rmSync(BUNDLES, { recursive: true, force: true }));

/** One file starts in half the time that tsx takes, which counts for twenty restarts. */
function bundle(command: Command): string {
  const outfile = join(BUNDLES, `${command}.js`);
  const source = fileURLToPath(new URL(`../commands/${command}.ts`, import.meta.url));
  if (!existsSync(outfile)) bundleCommand(source, outfile);
  return outfile;
}

/** Runs a command in a process of its own, which is killed when the test ends. */
export function run(command: Command, settings: Record<string, string>): Running {
  // These processes are too short-lived to gain from optimising PGlite's WebAssembly.
  const child = spawn(process.execPath, ['--liftoff-only', bundle(command)], {
    env: { PATH: process.env.PATH, PORT: '0', SAMPLE_ROUTES: 'off', ...settings },
  });
  let output = '';
  const streams = [child.stdout, child.stderr];
  for (const stream of streams) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => code);
  const kill = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  onTestFinished(async () => void (await kill('SIGKILL')));

  const printed = (pattern: RegExp) =>
    new Promise<string>((resolve, reject) => {
      const look = () => pattern.test(output) && resolve(pattern.exec(output)![0]);
      look();
      for (const stream of streams) stream.on('data', look);
      void exited.then(() => reject(new Error(`It ended without printing ${pattern}:\n${output}`)));
    });
  return { output: () => output, exited, kill, printed };
}

export interface RunningServer extends Running {
  url: string;
  nobody: Client;
  as: (token: string) => Client;
  /** By default with local mode's code. */
  signIn: (email: string, code?: string) => Promise<Runner>;
}

export async function runServer(
  command: Exclude<Command, 'move'>,
  settings: Record<string, string>,
): Promise<RunningServer> {
  const running = run(command, settings);
  const url = await running.printed(/http:\/\/127\.0\.0\.1:\d+/);
  const transport: Transport = async ({ url: path, payload, ...request }) => {
    const response = await fetch(url + path, { ...request, body: payload });
    const headers = Object.fromEntries(response.headers);
    return { status: response.status, headers, text: await response.text() };
  };
  const as = (token?: string) => new Client(transport, token);
  async function signIn(email: string, code = '000000'): Promise<Runner> {
    const { body } = await as().post('/auth/verify', { email, code });
    if (!body.token) throw new Error(`Signing in failed: ${JSON.stringify(body)}`);
    return Object.assign(as(body.token), { id: body.user.id, email, token: body.token });
  }
  return { ...running, url, nobody: as(), as, signIn };
}
