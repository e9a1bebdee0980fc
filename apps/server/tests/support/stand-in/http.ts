import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Request {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
  form: URLSearchParams;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
  /** Keeps the connection open and writes to it. */
  stream?: (response: ServerResponse) => void;
}

export type Answer = Reply | 'hang' | 'drop';

export function json(status: number, body: unknown): Reply {
  return {
    status,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body)
  };
}

export function page(content: string, headers?: Reply['headers']): Reply {
  return {
    status: 200,
    headers: { 'content-type': 'text/html; charset=utf-8', ...headers },
    body: `<!doctype html><title>Stand-in scoreboard</title>${content}`
  };
}

export function redirect(location: string, headers?: Reply['headers']): Reply {
  return { status: 302, headers: { location, ...headers } };
}

export async function listenOnLoopback(
  answer: (request: Request) => Promise<Answer>
): Promise<{ url: string; close: () => Promise<void> }> {
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    const reply = await answer({
      method: request.method ?? 'GET',
      url: new URL(request.url ?? '/', 'http://127.0.0.1'),
      headers: request.headers,
      body,
      form: new URLSearchParams(body)
    });

    if (reply === 'drop') {
      response.destroy();
    } else if (reply !== 'hang') {
      response.writeHead(reply.status, reply.headers);

      if (reply.stream) {
        reply.stream(response);
      } else {
        response.end(reply.body);
      }
    }
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');

      server.closeAllConnections();
      await closed;
    }
  };
}
