import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PURCHASES = '/androidpublisher/v3/applications/app.runningroutes/purchases';
const CLIENT_EMAIL = 'billing@example.org';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The parts of the Play Developer API that we call, as its published types describe them. */
export class FakeGoogle {
  url = '';
  readonly purchases = new Map<string, Record<string, unknown>>();
  readonly voidedTokens: string[] = [];
  /** Each call's kind, oldest first. */
  readonly calls: string[] = [];
  /** The status with which to answer a kind of call instead. */
  failing: Partial<Record<'sign-in' | 'read' | 'acknowledge' | 'voided', number>> = {};
  accessToken = 'first-access-token';
  private readonly app = Fastify();

  get keyFile(): string {
    return JSON.stringify({
      client_email: CLIENT_EMAIL,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: `${this.url}/token`,
    });
  }

  sell(token: string, changes: object = {}): void {
    const purchase = {
      purchaseState: 0,
      acknowledgementState: 0,
      purchaseTimeMillis: '1772359200000',
    };
    this.purchases.set(token, { ...purchase, ...changes });
  }

  async start(): Promise<this> {
    const { app } = this;
    app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
      done(null, body),
    );
    app.addHook('onRequest', async ({ url, method, headers }, reply) => {
      const apiKind =
        method === 'POST' ? 'acknowledge' : url.includes('/voided') ? 'voided' : 'read';
      const kind = url === '/token' ? 'sign-in' : apiKind;
      this.calls.push(kind);
      const isAllowed =
        kind === 'sign-in' || headers.authorization === `Bearer ${this.accessToken}`;
      const status = this.failing[kind] ?? (isAllowed ? undefined : 401);
      if (status) return reply.status(status).send({ error: { code: status } });
    });
    app.post<{ Body: string }>('/token', async ({ body }) => {
      const assertion = new URLSearchParams(body).get('assertion')!;
      await jwtVerify(assertion, publicKey, {
        issuer: CLIENT_EMAIL,
        audience: `${this.url}/token`,
      });
      return { access_token: this.accessToken, expires_in: 3599, token_type: 'Bearer' };
    });
    app.all<{ Params: { token: string } }>(
      `${PURCHASES}/products/pro/tokens/:token`,
      async ({ params, method }, reply) => {
        const [token, action] = params.token.split(':');
        const purchase = this.purchases.get(token!);
        if (!purchase) return reply.status(400).send({ error: { code: 400 } });
        if (method === 'GET') return purchase;
        if (action === 'acknowledge') purchase.acknowledgementState = 1;
        return reply.status(204).send();
      },
    );
    // One row a page.
    app.get<{ Querystring: { token?: string } }>(
      `${PURCHASES}/voidedpurchases`,
      async ({ query }) => {
        const page = Number(query.token ?? 0);
        const purchaseToken = this.voidedTokens[page];
        if (!purchaseToken) return {};
        return {
          voidedPurchases: [{ purchaseToken, voidedTimeMillis: '1772445600000', voidedReason: 7 }],
          tokenPagination: { nextPageToken: String(page + 1) },
        };
      },
    );
    this.url = await app.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  stop(): Promise<void> {
    return this.app.close();
  }
}
