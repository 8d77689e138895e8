import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../scripts/run.js';

export interface LocalServer {
  url: string;
  /** Stops it and starts it again, on the same port and data. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

export interface Launched {
  url: string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a server, and waits until it prints its URL. */
export async function launch(
  [command, ...args]: [string, ...string[]],
  settings: Record<string, string>,
  cwd = ROOT,
): Promise<Launched> {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, DATABASE_URL: undefined, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const printed = /http:\/\/[\w.]+:\d+/.exec(String(output));
      if (printed) resolve(printed[0]);
    });
    exited.then((code) => reject(new Error(`The server exited with ${code}`)), reject);
  });
  return {
    url,
    stop(signal) {
      child.kill(signal);
      return exited;
    },
  };
}

/** The real server in local mode, as its own process with an empty database and a free port. */
export async function startLocalServer(
  settings: Record<string, string> = {},
): Promise<LocalServer> {
  const folder = await mkdtemp(join(tmpdir(), 'running-routes-'));
  const withData = { DATA_DIR: join(folder, 'data'), ...settings };
  const launchOn = (PORT: string) =>
    launch([process.execPath, '--import', 'tsx', 'server/src/commands/local.ts'], {
      ...withData,
      PORT,
    });
  let running = await launchOn('0');
  const { url } = running;
  return {
    url,
    async restart() {
      await running.stop();
      running = await launchOn(new URL(url).port);
    },
    async stop() {
      await running.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
