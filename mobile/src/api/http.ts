import { errorBodySchema, isErrorCode, type ErrorCode } from '@running-routes/core/contract';
import axios, { isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

const TIMEOUT_MS = 15_000;

/** A call that failed. `unreachable` covers no network, a timeout, and an answer that is not ours. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable' | 'unexpected',
    readonly status?: number,
    /** The earlier upload, with `duplicate_route`. */
    readonly routeId?: string,
  ) {
    super(code);
  }

  /** Whether the same call may well succeed later. */
  get isTemporary(): boolean {
    return this.code === 'unreachable' || this.status === 429 || (this.status ?? 0) >= 500;
  }
}

export function failedWith(error: unknown, code: RequestError['code']): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

function toRequestError(error: unknown): RequestError {
  const response = isAxiosError(error) ? error.response : undefined;
  const refusal = errorBodySchema.safeParse(response?.data).data?.error;
  if (!refusal) return new RequestError('unreachable');
  const code = isErrorCode(refusal.code) ? refusal.code : 'unexpected';
  return new RequestError(code, response?.status, refusal.routeId);
}

export interface HttpOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** The server no longer knows the current token. */
  onSessionOver: () => void;
  /** Replaces the network, in tests. */
  adapter?: AxiosAdapter;
}

export interface Http {
  /** For a call that answers with JSON. */
  ask<Answer>(schema: ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer>;
  /** For a call that answers 204. */
  tell(request: AxiosRequestConfig): Promise<void>;
}

export function createHttp({ baseUrl, getToken, onSessionOver, adapter }: HttpOptions): Http {
  const client = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter });

  async function send(request: AxiosRequestConfig): Promise<{ status: number; data: unknown }> {
    // Read before anything is awaited, so a call never goes out under a later account.
    const token = getToken();
    const headers = {
      Authorization: token ? `Bearer ${token}` : false,
      // axios would otherwise call an empty PUT or POST a form.
      'Content-Type': request.data === undefined ? false : 'application/json',
    };
    try {
      return await client.request({ ...request, headers });
    } catch (cause) {
      const error = toRequestError(cause);
      if (error.status === 401 && token === getToken()) onSessionOver();
      throw error;
    }
  }

  // A hotel's log-in page answers every request with 200 and a page of its own.
  return {
    async ask(schema, request) {
      const answer = schema.safeParse((await send(request)).data);
      if (!answer.success) throw new RequestError('unreachable');
      return answer.data;
    },
    async tell(request) {
      if ((await send(request)).status !== 204) throw new RequestError('unreachable');
    },
  };
}
