import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { Refusal } from '../http/refusal';

/** A verification makes up to three calls, and the app waits 15 s for it. */
const TIMEOUT_MS = 4500;
const RENEW_EARLY_SEC = 60;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** The key file that Google Cloud gives out for a service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

class GoogleError extends Error {
  /** What the log shows of it. */
  readonly code: string;

  constructor(step: 'SIGN_IN' | 'API', status: number) {
    super(`Google answered ${status}`);
    this.code = `GOOGLE_${step}_${status}`;
  }
}

/** Calls one of Google's APIs as a service account. */
export class GoogleApi {
  private grant?: { token: string; renewAt: number };

  constructor(
    private readonly account: ServiceAccount,
    private readonly baseUrl: string,
  ) {}

  /** Throws `invalid_receipt` when Google knows no such purchase, and `unavailable` otherwise. */
  async call<Answer>(method: string, path: string, schema: z.ZodType<Answer>): Promise<Answer> {
    try {
      const response = await fetch(this.baseUrl + path, {
        method,
        headers: { authorization: `Bearer ${await this.accessToken()}` },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const text = await response.text();
      if (response.status === 401) this.grant = undefined;
      if (!response.ok) throw new GoogleError('API', response.status);
      return schema.parse(JSON.parse(text || '{}'));
    } catch (cause) {
      const isUnknown = cause instanceof GoogleError && /_API_(400|404|410)$/.test(cause.code);
      throw new Refusal(isUnknown ? 'invalid_receipt' : 'unavailable', { cause });
    }
  }

  private async accessToken(): Promise<string> {
    if (this.grant && Date.now() < this.grant.renewAt) return this.grant.token;
    const { client_email, private_key, token_uri } = this.account;
    const assertion = await new SignJWT({ scope: SCOPE, iss: client_email, aud: token_uri })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(private_key);
    const grant_type = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    const response = await fetch(token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type, assertion }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new GoogleError('SIGN_IN', response.status);
    const { access_token: token, expires_in } = grantSchema.parse(JSON.parse(text));
    this.grant = { token, renewAt: Date.now() + (expires_in - RENEW_EARLY_SEC) * 1000 };
    return token;
  }
}
