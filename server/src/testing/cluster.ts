import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** A throw-away PostgreSQL server on loopback. */
export interface Cluster {
  /** The superuser's URL for the `postgres` database. */
  url: string;
  /** Stops at once, as in a crash, and keeps the data. */
  stop: () => Promise<void>;
  /** Starts again on the same port. */
  start: () => Promise<void>;
  /** Stops and deletes the data. */
  remove: () => Promise<void>;
}

/** The folder with `initdb` and `postgres`: from PATH, or else Debian's newest. */
export function findPostgresBinaries(): string | undefined {
  const debian = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin'));
  return [...(process.env.PATH ?? '').split(delimiter), ...debian]
    .map((folder) => join(folder, 'initdb'))
    .filter((initdb) => existsSync(initdb))
    .map((initdb) => dirname(realpathSync(initdb)))
    .find((folder) => existsSync(join(folder, 'postgres')));
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function runSql(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Adds a database to the cluster at `clusterUrl`, and returns its URL. */
export async function createDatabase(clusterUrl: string, name: string): Promise<string> {
  await runSql(clusterUrl, `create database ${pg.escapeIdentifier(name)}`);
  return new URL(`/${name}`, clusterUrl).href;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * `parameters` are PostgreSQL's own, such as `{ shared_buffers: '1GB' }`. A `directory` that
 * already holds a cluster is started as it is.
 */
export async function startCluster(
  parameters: Record<string, string> = {},
  directory = mkdtempSync(join(tmpdir(), 'running-routes-postgres-')),
): Promise<Cluster> {
  const binaries = findPostgresBinaries();
  if (!binaries) throw new Error('PostgreSQL is not installed: found no initdb');
  const user = unprivilegedUser();
  if (user) chownSync(directory, user.uid, user.gid);
  const options = { ...user, cwd: directory, env: { ...process.env, LC_ALL: 'C' } };
  const initOptions = ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  if (!existsSync(join(directory, 'PG_VERSION'))) {
    execFileSync(join(binaries, 'initdb'), ['-D', directory, ...initOptions], options);
  }

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...parameters };
  const flags = Object.entries(all).map(([name, value]) => `--${name}=${value}`);
  const postgres = join(binaries, 'postgres');
  let server: ChildProcess | undefined;
  const isRunning = (): boolean => server?.exitCode === null && server.signalCode === null;
  const quit = (): void => void server?.kill('SIGQUIT');

  async function start(): Promise<void> {
    server = spawn(postgres, ['-D', directory, ...flags], { ...options, stdio: 'ignore' });
    process.once('exit', quit);
    for (;;) {
      try {
        return await runSql(url, 'select');
      } catch (cause) {
        if (!isRunning()) throw new Error('PostgreSQL did not start', { cause });
        await sleep(50);
      }
    }
  }

  async function stop(): Promise<void> {
    process.off('exit', quit);
    if (!server || !isRunning()) return;
    quit();
    await once(server, 'exit');
  }

  await start();
  const remove = (): Promise<void> => stop().then(() => rmSync(directory, { recursive: true }));
  return { url, start, stop, remove };
}
