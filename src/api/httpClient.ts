import type { AxiosRequestConfig } from 'axios';
import axios, { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';
import { ApiError } from './ApiError';
import { runWithSignals } from './runWithSignals';

const DEFAULT_TIMEOUT_MS = 10_000;

const errorBodySchema = z.looseObject({ code: z.string() });

export interface ApiSession {
  installId: string;
  /** Aborts every request of the session. */
  signal: AbortSignal;
}

export interface HttpRequest<Body> extends Omit<AxiosRequestConfig, 'signal'> {
  url: string;
  /** Validates the response body. */
  schema: z.ZodType<Body>;
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Has no trailing slash. */
  baseUrl: string;
  session: ApiSession;
  /** Resolves with the validated body, or rejects with an `ApiError`. */
  sendRequest: <Body>(request: HttpRequest<Body>) => Promise<Body>;
}

/** Validates `body`, or throws an `ApiError` with the code `invalid_response`. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ApiError('invalid_response');
  }
  return result.data;
}

/** Converts an error response. A body without the server's error shape came from a proxy. */
export function parseErrorBody(body: unknown): ApiError {
  const result = errorBodySchema.safeParse(body);
  return result.success
    ? new ApiError(result.data.code, result.data)
    : new ApiError('invalid_response');
}

function toApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    return parseErrorBody(error.response.data);
  }
  return new ApiError('network');
}

export function createHttpClient(baseUrl: string, session: ApiSession): HttpClient {
  const client = axios.create({
    baseURL: baseUrl,
    headers: { 'X-Install-Id': session.installId },
  });

  async function sendRequest<Body>({
    schema,
    timeout = DEFAULT_TIMEOUT_MS,
    ...config
  }: HttpRequest<Body>): Promise<Body> {
    // Android reports an expired `XMLHttpRequest.timeout` as a network error, so a timer aborts.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), timeout);
    const signals = [session.signal, config.signal, timeoutController.signal];

    const response = await runWithSignals(signals, signal =>
      client.request<unknown>({ ...config, signal }),
    )
      .catch((error: unknown) => {
        throw timeoutController.signal.aborted ? new ApiError('timeout') : toApiError(error);
      })
      .finally(() => clearTimeout(timer));
    return parseBody(schema, response.data);
  }

  return { baseUrl: baseUrl.replace(/\/$/, ''), session, sendRequest };
}
