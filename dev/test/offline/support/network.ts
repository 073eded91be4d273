import axios, { type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FakeApi } from '../../../fake-api/app';

/** `lost-response` reaches the server and `hang` does not. */
export type NetworkFault =
  'lost-response' | 'hang' | { requestDelayMs?: number; responseDelayMs?: number };

/** One phone's connection to the in-memory API. The server's own faults are `FakeApi.setFault`. */
export function createNetwork(server: FakeApi) {
  const network = {
    isConnected: true,
    /** Returns the fault of one request, which is named like `PUT /favourites`. */
    getFault: (() => undefined) as (request: string) => NetworkFault | undefined,
    /** The requests that reached the server. */
    requests: [] as string[],
  };

  async function simulateLatency(durationMs: number | undefined) {
    if (durationMs) await new Promise((resolve) => setTimeout(resolve, durationMs));
  }

  async function transmitRequest(config: InternalAxiosRequestConfig) {
    if (!network.isConnected) throw new Error('Network is unreachable');
    const method = String(config.method).toUpperCase();
    const request = `${method} ${config.url}`;
    const fault = network.getFault(request);
    const delays = typeof fault === 'object' ? fault : {};
    if (fault === 'hang') return new Promise<never>(() => undefined);

    await simulateLatency(delays.requestDelayMs);
    network.requests.push(request);
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const response = await server.app.request(axios.getUri(config), {
      method,
      headers,
      body: config.data,
    });
    const data = await response.text();
    await simulateLatency(delays.responseDelayMs);
    if (fault === 'lost-response' || !network.isConnected) throw new Error('Connection reset');
    return {
      config,
      data,
      status: response.status,
      statusText: '',
      headers: Object.fromEntries(response.headers),
    };
  }

  const adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new Error('Request aborted')));
      transmitRequest(config).then(resolve, reject);
    });

  /** Applies `fault` to the next request whose name matches `pattern`. */
  function failOnce(pattern: string | RegExp, fault: NetworkFault) {
    const faults = [fault];
    network.getFault = (request) => (request.match(pattern) ? faults.pop() : undefined);
  }

  return Object.assign(network, { adapter, failOnce });
}
