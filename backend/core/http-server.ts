import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { SettingsError, type Settings } from './settings';

const IDLE_CONNECTION_POLL_MS = 50;

export interface HttpServer {
  port: number;
  /** Waits up to `timeoutMs` for the requests in flight, then closes every connection. */
  close: (timeoutMs: number) => Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  settings: Pick<Settings, 'HOST' | 'PORT'>
): Promise<HttpServer> {
  const sockets = new Set<Socket>();
  const server = createServer(listener).listen(settings.PORT, settings.HOST);
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server, 'listening').catch((error: Error) => {
    throw new SettingsError(`Cannot listen on HOST and PORT: ${error.message}`);
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    // Node counts a connection that has sent nothing, such as a browser's preconnect, as active.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  async function close(timeoutMs: number): Promise<void> {
    // This ends only the connections that are idle now, and stops Node's own request timeouts.
    server.close();
    const pollTimer = setInterval(closeIdleConnections, IDLE_CONNECTION_POLL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
    await once(server, 'close');
    clearInterval(pollTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
