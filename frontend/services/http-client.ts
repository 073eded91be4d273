import { ApiError } from '@ferngate/domain/errors';
import { errorBodySchema } from '@ferngate/domain/schemas/error';
import {
  create,
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import { hasStatus, NetworkError } from '@/lib/errors';
import type { ApiListener } from '@/types/api';

export const REQUEST_TIMEOUT_MS = 15_000;

const BODILESS_STATUSES = [202, 204];

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type RequestOptions = Pick<AxiosRequestConfig, 'data' | 'params' | 'headers'> & {
  signal?: AbortSignal;
  timeoutMs?: number;
};
type SendRequest = <Body>(method: Method, url: string, options?: RequestOptions) => Promise<Body>;

export interface HttpClient {
  setToken(token: string | null): void;
  setListener(listener: ApiListener | null): void;
  /** Sends no token and does not notify the listener. */
  sendProbe: SendRequest;
  /** Sends no token, so a 401 means wrong credentials and ends no session. */
  sendAnonymous: SendRequest;
  send: SendRequest;
}

/** Throws NetworkError for a response that is not the API's, such as a captive portal's page. */
function readBody<Body>({ status, data, headers }: AxiosResponse): Body {
  const isJson = typeof data === 'object' && data !== null;
  if (status < 300 && isJson) return data as Body;
  if (BODILESS_STATUSES.includes(status)) return undefined as Body;

  const errorBody = errorBodySchema.safeParse(data);
  if (!errorBody.success) throw new NetworkError('unreachable');
  throw new ApiError(status, errorBody.data, Number(headers['retry-after']) || undefined);
}

export function createHttpClient(defaults: CreateAxiosDefaults): HttpClient {
  const axios = create({ ...defaults, validateStatus: null });
  let token: string | null = null;
  let listener: ApiListener | null = null;

  const sendProbe: SendRequest = async (method, url, options = {}) => {
    const { signal, timeoutMs = REQUEST_TIMEOUT_MS, ...config } = options;
    // On iOS, axios's `timeout` limits only the idle time, so a trickling response never ends.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);

    const response = await axios
      .request({ ...config, method, url, signal: controller.signal })
      .catch((error: unknown) => {
        if (signal?.aborted) throw error;
        throw new NetworkError(controller.signal.aborted ? 'timeout' : 'unreachable');
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      });
    return readBody(response);
  };

  async function sendAnonymous<Body>(
    method: Method,
    url: string,
    options?: RequestOptions
  ): Promise<Body> {
    try {
      const body = await sendProbe<Body>(method, url, options);
      listener?.onResponse();
      return body;
    } catch (error) {
      if (error instanceof ApiError && error.status < 500) listener?.onResponse();
      else if (!options?.signal?.aborted) listener?.onFailure();
      throw error;
    }
  }

  async function send<Body>(method: Method, url: string, options?: RequestOptions): Promise<Body> {
    const requestToken = token;
    const headers = requestToken ? { Authorization: `Bearer ${requestToken}` } : {};
    try {
      return await sendAnonymous<Body>(method, url, { ...options, headers });
    } catch (error) {
      // A late 401 for a former token must not end the session that replaced it.
      if (hasStatus(error, 401) && requestToken !== null && requestToken === token) {
        listener?.onTokenRejected({ isRead: method === 'GET' });
      }
      throw error;
    }
  }

  return {
    setToken(nextToken) {
      token = nextToken;
    },
    setListener(nextListener) {
      listener = nextListener;
    },
    sendProbe,
    sendAnonymous,
    send,
  };
}
