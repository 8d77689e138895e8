import { test as base, expect, type Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/run.js';
import { launch, type Launched } from './localServer';
import { apiAs } from './steps/account';
import { goToPlace, openDiscover, routeCards } from './steps/discover';

const exec = promisify(execFile);

const npm = (cwd: string, ...args: string[]) => exec('npm', [...args, '--prefer-offline'], { cwd });

interface Fixtures {
  /** Empty, outside the checkout, and with a space in its name. */
  folder: string;
  /** Starts an installed command as a new user, whose home is `folder`. */
  start: (command: string) => Promise<Launched>;
}

const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  folder: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'running routes-'));
    await use(folder);
    await rm(folder, { recursive: true, force: true });
  },
  start: async ({ folder }, use) => {
    const settings = { PORT: '0', HOME: folder, XDG_DATA_HOME: '', DATA_DIR: '', WEB_DIR: '' };
    const servers: Launched[] = [];
    await use(async (command) => {
      const server = await launch([command], settings, folder);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});

// An install from git fetches all of the app's dependencies, to build it.
test.describe.configure({ timeout: 600_000 });

/** Needs the page and its scripts, sign-in, the gazetteer, the samples and the map's files. */
async function findSampleRoutes(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await openDiscover(page, url);
  await goToPlace(page, 'Hamburg');
  await expect(routeCards(page, 'Hamburg').first()).toBeVisible();
  await expect(page.locator('.maplibregl-canvas')).toBeVisible();
  for (const file of ['maplibre-gl-worker.mjs', 'countries-50m.json']) {
    await expect(await page.request.get(`${url}/map/${file}`)).toBeOK();
  }
}

/** Commits the working tree, with its uncommitted changes, to a new repository. Gives its URL. */
async function commitWorkingTree(repository: string): Promise<string> {
  const git = (...args: string[]) =>
    exec('git', [`--git-dir=${repository}`, `--work-tree=${ROOT}`, ...args], {
      cwd: ROOT,
      env: { PATH: process.env.PATH },
    });
  await exec('git', ['init', '--bare', repository]);
  await git('add', '--all');
  await git('-c', 'user.name=Test', '-c', 'user.email=test@example.org', 'commit', '-qm', 'Test');
  return `git+${pathToFileURL(repository)}`;
}

test('the packed file installs a command that serves the app', async ({ page, folder, start }) => {
  const { stdout } = await npm(ROOT, 'pack', '--json', `--pack-destination=${folder}`);
  const [{ filename, files }] = JSON.parse(stdout);
  const project = join(folder, 'project');
  const modules = join(project, 'node_modules');
  const command = join(modules, '.bin/running-routes');
  const install = () => npm(folder, 'install', `--prefix=${project}`, join(folder, filename));
  await mkdir(project);
  await install();

  await test.step('it holds only what runs, the manual and the credit', async () => {
    const expected =
      /^(package\.json$|README\.md$|docs\/|server\/data\/|server\/dist\/package\/(web\/|[\w-]+\.(js|wasm|data)$))/;
    const paths: string[] = files.map(({ path }: { path: string }) => path);
    expect(paths.filter((path) => !expected.test(path))).toEqual([]);
    expect(await readFile(join(modules, 'running-routes/server/data/README.md'), 'utf8')).toContain(
      'GeoNames',
    );
    expect(await readdir(modules)).toEqual(['.bin', '.package-lock.json', 'running-routes']);
  });

  await test.step('it explains itself, and refuses other arguments', async () => {
    const { version } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
    expect((await exec(command, ['--version'])).stdout).toBe(`${version}\n`);
    expect((await exec(command, ['--help'])).stdout).toContain('DATA_DIR');
    for (const argument of ['--port', 'serve']) {
      await expect(exec(command, [argument])).rejects.toMatchObject({
        code: 2,
        stderr: expect.stringContaining(`'${argument}'`),
      });
    }
  });

  const first = await start(command);
  await findSampleRoutes(page, first.url);

  await test.step('its data outlives a new install', async () => {
    const signIn = async ({ url }: Launched) =>
      (await apiAs(url, 'anna@example.org')).accounts.me();
    const { id } = await signIn(first);
    expect(await first.stop('SIGINT')).toBe(0);
    await rm(modules, { recursive: true });
    await install();
    const second = await start(command);
    expect(await signIn(second)).toMatchObject({ id });
    expect(await second.stop('SIGTERM')).toBe(0);
  });
});

test('a git URL installs the same command, globally', async ({ page, folder, start }) => {
  const url = await commitWorkingTree(join(folder, 'repository.git'));
  const prefix = join(folder, 'global');
  await npm(folder, 'install', '--global', `--prefix=${prefix}`, url);

  expect(await readdir(join(prefix, 'lib/node_modules/running-routes'))).not.toContain(
    'node_modules',
  );
  await findSampleRoutes(page, (await start(join(prefix, 'bin/running-routes'))).url);
});
