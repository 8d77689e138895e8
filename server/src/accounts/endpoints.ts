import { profileChangeSchema, userSchema } from '@running-routes/core/contract';
import type { Dependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/types';
import { deleteAccount } from './deletion';
import { changeProfile, readUser } from './users';

export function accountEndpoints(app: App, { db, settings }: Dependencies): void {
  app.get('/me', { schema: { response: { 200: userSchema } } }, ({ caller }) =>
    readUser(db, settings.mode, caller.id),
  );

  app.patch(
    '/me',
    { schema: { body: profileChangeSchema, response: { 200: userSchema } } },
    async ({ caller, body }) => {
      await changeProfile(db, caller.id, body);
      return readUser(db, settings.mode, caller.id);
    },
  );

  app.delete('/me', { schema: { response: NO_CONTENT } }, async ({ caller }, reply) => {
    await deleteAccount(db, caller.id);
    return reply.status(204).send();
  });
}
