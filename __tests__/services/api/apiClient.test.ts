import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ApiClient, type RequestOptions } from '../../../src/services/api/apiClient';

const handleUnauthorized = jest.fn();

let server: Server;

afterEach(() => {
  server.close().closeAllConnections();
  handleUnauthorized.mockClear();
});

async function requestHealth(respond: RequestListener, options?: RequestOptions) {
  server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const api = new ApiClient(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    { fetch, openSocket: jest.fn() },
    { getToken: () => 'secret', handleUnauthorized },
  );
  return api.request(client => client.GET('/health'), options);
}

test('a request carries the bearer token and returns the body', async () => {
  const body = await requestHealth((request, response) =>
    response.end(JSON.stringify({ status: request.headers.authorization })),
  );

  expect(body).toEqual({ status: 'Bearer secret' });
});

test('a request that is never answered times out', async () => {
  await expect(requestHealth(() => undefined, { timeoutMs: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('a response whose body stalls times out', async () => {
  const request = requestHealth((_, response) => response.write('{"status":'), { timeoutMs: 200 });

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test("the caller's signal ends a request", async () => {
  const controller = new AbortController();

  const request = requestHealth(() => controller.abort(), { signal: controller.signal });

  await expect(request).rejects.toMatchObject({ code: 'aborted' });
});

test("a captive portal's page counts as a network failure", async () => {
  await expect(requestHealth((_, response) => response.end('<html>'))).rejects.toMatchObject({
    code: 'network',
  });
});

test("a proxy's error page is not shown to the user", async () => {
  const request = requestHealth((_, response) => response.writeHead(502).end('<html>'));

  await expect(request).rejects.toThrow('Ninepocket is unavailable. Try again in a moment.');
});

test('a 401 is reported with the token that was refused', async () => {
  const body = { code: 'session_expired', message: 'Sign in again to continue.' };

  const request = requestHealth((_, response) => response.writeHead(401).end(JSON.stringify(body)));

  await expect(request).rejects.toMatchObject(body);
  expect(handleUnauthorized).toHaveBeenCalledWith('secret', expect.objectContaining(body));
});
