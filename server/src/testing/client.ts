import type { SharedRoute } from '@running-routes/core/contract';
import type { App } from '../http/types';
import { anUpload, type UploadOptions } from './uploads';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Answer {
  status: number;
  headers: Record<string, unknown>;
  /** Parsed JSON, or undefined when there is none. */
  body: any;
}

export interface Sent {
  method: Method;
  url: string;
  headers: Record<string, string>;
  payload?: string;
}

/** Carries a request to a server, in this process or over a socket. */
export type Transport = (request: Sent) => Promise<Omit<Answer, 'body'> & { text: string }>;

export function injectInto(app: App): Transport {
  return async (request) => {
    const { statusCode, headers, body } = await app.inject(request);
    return { status: statusCode, headers, text: body };
  };
}

/** Calls the API as the holder of one token, or as nobody. */
export class Client {
  constructor(
    private readonly transport: Transport,
    readonly token?: string,
  ) {}

  async send(method: Method, url: string, body?: unknown, extraHeaders = {}): Promise<Answer> {
    const { status, headers, text } = await this.transport({
      method,
      url,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      payload: JSON.stringify(body),
    });
    return { status, headers, body: text ? JSON.parse(text) : undefined };
  }

  get = (url: string) => this.send('GET', url);
  post = (url: string, body?: unknown) => this.send('POST', url, body);
  put = (url: string, body?: unknown) => this.send('PUT', url, body);
  patch = (url: string, body?: unknown) => this.send('PATCH', url, body);
  delete = (url: string) => this.send('DELETE', url);

  /** Uploads a route, and throws unless that succeeds. */
  async upload(options?: UploadOptions): Promise<SharedRoute> {
    const { status, body } = await this.post('/routes', anUpload(options));
    if (status !== 201) throw new Error(`The upload failed: ${JSON.stringify(body)}`);
    return body;
  }
}

export type Runner = Client & { id: string; email: string; token: string };

/** What a refused request should match. */
export function refusal(status: number, code: string, details = {}): object {
  return { status, body: { error: { code, ...details } } };
}
