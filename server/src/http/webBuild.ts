import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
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

/** Whether a browser is opening one of the app's screens, rather than asking for a file. */
function wantsScreen({ headers, url }: FastifyRequest): boolean {
  return !!headers.accept?.includes('text/html') && !/^[^?]*\.(js|css|json|png|ttf)\b/.test(url);
}

/** Serves the exported browser build beside the API. */
export async function serveWebBuild(app: App, directory: string): Promise<void> {
  const root = resolve(directory);
  if (!existsSync(join(root, 'index.html'))) throw new Error(`WEB_DIR has no index.html: ${root}`);
  await app.register(fastifyStatic, { root, serve: false, cacheControl: false });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      const isFile = path !== '' && existsSync(join(root, path));
      if (!isFile && path !== '' && !wantsScreen(request)) return reply.callNotFound();
      const file = isFile ? path : 'index.html';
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
