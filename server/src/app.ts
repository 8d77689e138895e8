import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { accountEndpoints } from './accounts/endpoints';
import { signInEndpoints } from './accounts/signInEndpoints';
import type { Dependencies } from './dependencies';
import { discoverEndpoints } from './discover/endpoints';
import { guardEndpoints } from './http/access';
import { compressionAt } from './http/compression';
import { answerError } from './http/errors';
import { acceptInput } from './http/input';
import { logAnswer } from './http/logging';
import { describeEndpoints } from './http/openApi';
import { Refusal } from './http/refusal';
import { NO_CONTENT, type App } from './http/types';
import { serveWebBuild } from './http/webBuild';
import { moderationEndpoints } from './moderation/endpoints';
import { placeEndpoints } from './places/endpoints';
import { purchaseEndpoints } from './purchases/endpoints';
import { ratingEndpoints } from './ratings/endpoints';
import { routeEndpoints } from './routes/endpoints';

const BODY_LIMIT_BYTES = 1_000_000;

async function addPlumbing(app: App, dependencies: Dependencies): Promise<void> {
  acceptInput(app);
  // Parsing drops any field that the contract lacks, and is quicker than zod's `encode`.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (answer) => JSON.stringify(compiled.parse(answer));
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  app.addHook('onResponse', logAnswer);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    strictTransportSecurity: dependencies.settings.mode === 'production',
  });
  await app.register(compress, {
    globalDecompression: false,
    // Ids and encoded lines barely shrink, so more effort would buy nothing.
    ...compressionAt(1),
    syncThreshold: 100_000,
  });
  await guardEndpoints(app, dependencies);
  await describeEndpoints(app);
}

/** The whole API, not yet listening. Closing it leaves the database open. */
export async function buildApp(dependencies: Dependencies): Promise<App> {
  const { db, settings } = dependencies;
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL ?? (settings.mode === 'local' ? 'warn' : 'info') },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    // Fastify's own 503 is not in our format, and the database stays open until the last answer.
    return503OnClosing: false,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();
  await addPlumbing(app, dependencies);

  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: NO_CONTENT } },
    async (_request, reply) => {
      await sql`select`.execute(db);
      return reply.status(204).send();
    },
  );
  signInEndpoints(app, dependencies);
  accountEndpoints(app, dependencies);
  routeEndpoints(app, dependencies);
  discoverEndpoints(app, dependencies);
  ratingEndpoints(app, dependencies);
  moderationEndpoints(app, dependencies);
  placeEndpoints(app, dependencies);
  purchaseEndpoints(app, dependencies);
  if (settings.WEB_DIR) await serveWebBuild(app, settings.WEB_DIR);
  return app;
}
