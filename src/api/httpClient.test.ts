import { once } from 'node:events';
import type { RequestListener, Server } from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import { createHttpClient } from './httpClient';

// The React Native build of axios needs XMLHttpRequest, which Node does not have.
jest.mock('axios', () =>
  require('node:module').createRequire(__filename)('axios/dist/node/axios.cjs'),
);

const INSTALL_ID = '7b0f7a52-3c55-4c0b-9a43-0c1f4f0a2d11';
const request = { url: '/geo', schema: z.object({ country: z.string() }), proxy: false as const };

let server: Server;

async function createClient(handleRequest: RequestListener, signal = new AbortController().signal) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createHttpClient(`http://127.0.0.1:${port}`, { installId: INSTALL_ID, signal });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the install id', async () => {
  const client = await createClient(({ headers }, response) =>
    response.end(JSON.stringify({ country: headers['x-install-id'] })),
  );

  expect(await client.sendRequest(request)).toEqual({ country: INSTALL_ID });
});

test.each([
  [200, '<html>Sign in to the hotel Wi-Fi</html>', 'invalid_response'],
  [200, '{"country":7}', 'invalid_response'],
  [502, 'Bad Gateway', 'invalid_response'],
  [429, '{"code":"rate_limited","message":"Limit exceeded"}', 'rate_limited'],
])('rejects status %i with body %s as %s', async (status, body, expectedCode) => {
  const client = await createClient((_, response) => response.writeHead(status).end(body));

  await expect(client.sendRequest(request)).rejects.toMatchObject({ code: expectedCode });
});

test('rejects a dropped connection as a network error', async () => {
  const client = await createClient(({ socket }) => socket.destroy());

  await expect(client.sendRequest(request)).rejects.toMatchObject({ code: 'network' });
});

test('times out when the server never answers', async () => {
  const client = await createClient(() => {});

  await expect(client.sendRequest({ ...request, timeout: 1 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('cancels a request in flight when the session ends', async () => {
  const session = new AbortController();
  const client = await createClient(() => session.abort(), session.signal);

  await expect(client.sendRequest(request)).rejects.toMatchObject({ code: 'cancelled' });
});
