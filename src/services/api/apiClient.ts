import createClient, { type Client } from 'openapi-fetch';
import type { Transport } from '../../platform/network';
import {
  createAbortError,
  createNetworkError,
  createResponseError,
  createTimeoutError,
  type ApiError,
} from './ApiError';
import type { components, paths } from './generated/schema';

export type ApiSchemas = components['schemas'];

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  /** Covers the whole exchange, the response body included. */
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Replaces the session's token; null sends none. */
  token?: string | null;
}

interface Credentials {
  getToken(): string | null;
  /** Receives each 401 response, with the token that the server refused. */
  handleUnauthorized(token: string, error: ApiError): void;
}

interface FetchResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type SuccessData<Result> = Extract<Result, { data: unknown }>['data'];

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    private readonly transport: Pick<Transport, 'fetch'>,
    private readonly credentials: Credentials,
  ) {}

  /**
   * Runs one typed call, such as `client => client.GET('/account')`, and returns the response body.
   * Throws `ApiError`, whose message may be shown, on every kind of failure.
   */
  async request<Result extends FetchResult>(
    send: (client: Client<paths>) => Promise<Result>,
    options: RequestOptions = {},
  ): Promise<SuccessData<Result>> {
    const { token = this.credentials.getToken(), timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const result = await runWithDeadline(timeoutMs, options.signal, signal =>
      send(
        createClient<paths>({
          baseUrl: this.baseUrl,
          fetch: request => this.transport.fetch(request),
          headers: token === null ? {} : { Authorization: `Bearer ${token}` },
          signal,
        }),
      ),
    );
    if (result.response.ok) {
      return result.data as SuccessData<Result>;
    }
    const error = createResponseError(result.response.status, result.error);
    if (error.status === 401 && token !== null) {
      this.credentials.handleUnauthorized(token, error);
    }
    throw error;
  }
}

/** Settles at the timeout or on `callerSignal`, even if `task` ignores its own signal. */
function runWithDeadline<Result>(
  timeoutMs: number,
  callerSignal: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (callerSignal?.aborted) {
    return Promise.reject(createAbortError());
  }
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => rejectRequest(createTimeoutError()), timeoutMs);
    const handleAbort = (): void => rejectRequest(createAbortError());

    function cleanUp(): void {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', handleAbort);
    }

    function rejectRequest(error: ApiError): void {
      cleanUp();
      reject(error);
      controller.abort();
    }

    callerSignal?.addEventListener('abort', handleAbort);
    task(controller.signal).then(
      result => {
        cleanUp();
        resolve(result);
      },
      () => rejectRequest(createNetworkError()),
    );
  });
}
