import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { startHttpServer } from '../core/http-server';

const HOST = '127.0.0.1';
const HOUR_MS = 60 * 60 * 1000;

function startEchoServer(port = 0) {
  return startHttpServer((incoming, outgoing) => incoming.pipe(outgoing), { HOST, PORT: port });
}

/** Returns a request whose headers the server has received, and whose body it is waiting for. */
async function startUpload(port) {
  const upload = request({ host: HOST, port, method: 'POST', headers: { Expect: '100-continue' } });
  await once(upload, 'continue');
  return upload;
}

test('closing finishes a request in flight', async () => {
  const server = await startEchoServer();
  const upload = await startUpload(server.port);
  const closing = server.close(HOUR_MS);
  const [response] = await once(upload.end('hello'), 'response');
  expect(await text(response)).toBe('hello');
  await closing;
});

test('closing does not wait for a connection that has sent nothing', async () => {
  const server = await startEchoServer();
  await once(connect(server.port, HOST), 'connect');
  // Connections are accepted in order, so this response shows that the server holds the first.
  await fetch(`http://${HOST}:${server.port}`);
  await expect(server.close(HOUR_MS)).resolves.toBeUndefined();
});

test('closing aborts a stalled request at the timeout', async () => {
  const server = await startEchoServer();
  const upload = await startUpload(server.port);
  const [[error]] = await Promise.all([once(upload, 'error'), server.close(0)]);
  expect(error.code).toBe('ECONNRESET');
});

test('a failure to listen names HOST and PORT', async () => {
  const server = await startEchoServer();
  onTestFinished(() => server.close(0));
  await expect(startEchoServer(server.port)).rejects.toThrow('Cannot listen on HOST and PORT');
});
