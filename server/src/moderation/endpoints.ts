import {
  reportRequestSchema,
  reportsSchema,
  routeIdParamsSchema as params,
  statusChangeSchema,
} from '@running-routes/core/contract';
import type { Dependencies } from '../dependencies';
import { requireDiscover } from '../http/access';
import { NO_CONTENT, type App } from '../http/types';
import { clearBlocks, reportRoute } from './reports';
import { listOpenReports, reviewRoute } from './review';

export function moderationEndpoints(app: App, { db, settings }: Dependencies): void {
  app.post(
    '/routes/:id/report',
    {
      onRequest: requireDiscover,
      schema: { params, body: reportRequestSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await reportRoute(db, request.caller.id, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  app.delete('/me/blocks', { schema: { response: NO_CONTENT } }, async ({ caller }, reply) => {
    await clearBlocks(db, caller.id);
    return reply.status(204).send();
  });

  if (!settings.ADMIN_TOKEN) return;
  const config = { access: 'admin' } as const;

  app.get('/admin/reports', { config, schema: { response: { 200: reportsSchema } } }, async () => ({
    reports: await listOpenReports(db),
  }));

  app.put(
    '/admin/routes/:id/status',
    { config, schema: { params, body: statusChangeSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await reviewRoute(db, request.params.id, request.body.status);
      return reply.status(204).send();
    },
  );
}
