import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { components, paths } from '../../src/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'delete';
type ErrorCode = components['schemas']['ErrorCode'];
type FieldErrors = components['schemas']['Problem']['errors'];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;
type RequestBodyOf<Operation> = Operation extends { requestBody: infer Body }
  ? JsonOf<Body>
  : undefined;
type SuccessBodyOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface FakeRequest<Body = unknown> {
  method: Method;
  path: string;
  /** Values of the path template's placeholders. */
  params: Record<string, string>;
  query: URLSearchParams;
  token: string | undefined;
  body: Body;
  rawBody: Buffer;
}

/** Returns the operation's success body, or a `Response` for anything else. */
type Handler<Operation> = (
  request: FakeRequest<RequestBodyOf<Operation>>,
) => SuccessBodyOf<Operation> | Response | Promise<SuccessBodyOf<Operation> | Response>;

export interface FakeServer {
  url: string;
  requests: FakeRequest[];
  /** Registers the handler of an operation in openapi.json. The latest registration wins. */
  handle<M extends Method, Path extends keyof paths>(
    method: M,
    path: Path,
    handler: Handler<paths[Path][M]>,
  ): void;
  close(): Promise<void>;
}

interface Route {
  method: Method;
  path: string;
  pattern: RegExp;
  handler: (request: FakeRequest<never>) => unknown;
}

export function createProblem(status: number, code: ErrorCode, errors?: FieldErrors): Response {
  return Response.json(
    { type: 'about:blank', title: code, status, code, detail: code, errors },
    { status, headers: { 'content-type': 'application/problem+json' } },
  );
}

async function parseRequest(message: IncomingMessage): Promise<FakeRequest> {
  const { pathname, searchParams } = new URL(message.url ?? '/', 'http://localhost');
  const rawBody = await buffer(message);
  const isJson = message.headers['content-type']?.includes('json') && rawBody.length > 0;
  return {
    method: message.method?.toLowerCase() as Method,
    path: pathname,
    params: {},
    query: searchParams,
    token: message.headers.authorization?.replace('Bearer ', ''),
    body: isJson ? JSON.parse(rawBody.toString()) : undefined,
    rawBody,
  };
}

async function dispatchRequest(routes: Route[], request: FakeRequest): Promise<Response> {
  const matches = routes.filter(
    ({ method, pattern }) => method === request.method && pattern.test(request.path),
  );
  // As on the real server, a literal path takes precedence over a template.
  const route = matches.find(({ path }) => path === request.path) ?? matches[0];
  if (!route) {
    return createProblem(404, 'not_found');
  }
  for (const [name, value] of Object.entries(route.pattern.exec(request.path)?.groups ?? {})) {
    request.params[name] = decodeURIComponent(value);
  }
  const result = await route.handler(request as FakeRequest<never>);
  if (result instanceof Response) {
    return result;
  }
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

/** Starts an HTTP server on loopback whose handlers are typed by the server's OpenAPI file. */
export async function startFakeServer(): Promise<FakeServer> {
  const routes: Route[] = [];
  const requests: FakeRequest[] = [];

  async function serveRequest(message: IncomingMessage, output: ServerResponse): Promise<void> {
    const request = await parseRequest(message);
    requests.push(request);
    const response = await dispatchRequest(routes, request);
    output.writeHead(response.status, Object.fromEntries(response.headers));
    output.end(Buffer.from(await response.arrayBuffer()));
  }

  // A handler that throws drops the connection, which simulates a lost response.
  const server = createServer((message, output) => {
    serveRequest(message, output).catch(() => output.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    handle(method, path, handler) {
      const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      routes.unshift({ method, path, pattern, handler });
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
