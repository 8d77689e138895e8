import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type Unlock = () => Promise<void>;

function inUse(directory: string): Error {
  return new Error(
    `Another server is using ${directory}. Stop it, or set DATA_DIR to another folder.`,
  );
}

async function listen(path: string): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(path), 'listening');
  return server;
}

function isHeld(path: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(path, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', ({ code }: NodeJS.ErrnoException) =>
      resolve(code !== 'ECONNREFUSED' && code !== 'ENOENT'),
    );
  });
}

/** Each contender listens first and looks for the others second, so two can never both win. */
async function lockWithSocket(directory: string): Promise<Unlock> {
  // A socket's path holds only about 100 bytes, so the folder is reached through a short link.
  const scratch = await mkdtemp(join(tmpdir(), 'lock-'));
  const link = join(scratch, 'to');
  const own = `${randomBytes(6).toString('hex')}.lock`;
  try {
    await symlink(directory, link);
    const server = await listen(join(link, own));
    const unlock: Unlock = async () => {
      server.close();
      await rm(join(directory, own), { force: true });
    };
    for (const name of await readdir(directory)) {
      if (name === own || !/^[0-9a-f]{12}\.lock$/.test(name)) continue;
      if (await isHeld(join(link, name))) {
        await unlock();
        throw inUse(directory);
      }
      await rm(join(directory, name), { force: true });
    }
    return unlock;
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function lockWithPipe(directory: string): Promise<Unlock> {
  const name = createHash('sha256').update(directory).digest('hex');
  const server = await listen(`\\\\.\\pipe\\${name}`).catch(() => Promise.reject(inUse(directory)));
  return async () => void server.close();
}

/**
 * Keeps other processes out of a folder. The lock is a listening socket, which the system closes
 * when its process dies; a file with a process id would outlive a crash and mislead in containers.
 */
export async function lockDirectory(directory: string): Promise<Unlock> {
  const lock = process.platform === 'win32' ? lockWithPipe : lockWithSocket;
  return lock(await realpath(directory));
}
