import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { isSameSecret } from '../accounts/secrets';
import { findCaller, type Caller } from '../accounts/sessions';
import type { Dependencies } from '../dependencies';
import { Refusal } from './refusal';
import type { App } from './types';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call an endpoint. Left out, it needs a session. */
    access?: 'public' | 'admin';
  }
  interface FastifyRequest {
    /** Set on every endpoint that needs a session. */
    caller: Caller;
  }
}

/** For each user and process. Counting in the database would put a write into every search. */
export const REQUESTS_PER_MINUTE = 2400;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  return token;
}

/** The Discover lock. As an endpoint's `onRequest` hook, it answers before validation does. */
export async function requireDiscover(request: FastifyRequest): Promise<void> {
  if (!request.caller.canDiscover) throw new Refusal('discover_locked');
}

/** Closes every endpoint by default, before its body is read. */
export async function guardEndpoints(app: App, { db, settings }: Dependencies): Promise<void> {
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller.id,
  });

  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = bearerToken(request);
    const { ADMIN_TOKEN, mode } = settings;
    if (access === 'admin' && ADMIN_TOKEN && isSameSecret(token, ADMIN_TOKEN)) return;

    request.caller = await findCaller(db, mode, token);
    if (access === 'admin') throw new Refusal('forbidden');
    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded) {
      throw new Refusal('too_many_requests', { retryAfterSec: count.ttlInSeconds });
    }
  });
}
