import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { compressionAt } from './compression';
import type { App } from './types';

/** The map style and Sentry are on origins that the build names, so any may be fetched from. */
const ANY_ORIGIN = "'self' https: http: data: blob:";

/** Only our own scripts run. It has no `upgrade-insecure-requests`: a phone comes by plain http. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "worker-src 'self' blob:",
  "font-src 'self' data:",
  `img-src ${ANY_ORIGIN}`,
  `connect-src ${ANY_ORIGIN}`,
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Expo puts a hash of the content into these names. */
const NEVER_CHANGES = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Every file in the build, by its path in a URL. */
function listFiles(root: string): Set<string> {
  const paths = readdirSync(root, { recursive: true, encoding: 'utf8' });
  const files = paths.filter((path) => statSync(join(root, path)).isFile());
  return new Set(files.map((path) => path.replaceAll(sep, '/')));
}

/** Serves the exported browser build beside the API. */
export async function serveWebBuild(app: App, directory: string): Promise<void> {
  const root = resolve(directory);
  if (!existsSync(join(root, 'index.html'))) throw new Error(`WEB_DIR has no index.html: ${root}`);
  const files = listFiles(root);
  await app.register(fastifyStatic, { root, serve: false, cacheControl: false });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true }, compress: compressionAt(6) },
    (request, reply) => {
      const path = request.params['*'];
      const opensScreen = path === '' || request.headers.accept?.includes('text/html');
      if (!files.has(path) && !opensScreen) return reply.callNotFound();
      const file = files.has(path) ? path : 'index.html';
      return reply
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .header(
          'cache-control',
          NEVER_CHANGES.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
        )
        .sendFile(file);
    },
  );
}
