import type { onSendAsyncHookHandler } from 'fastify';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const COMPRESSIBLE = /text|javascript|json|wasm|svg|ttf/;
const MOST_FILES = 200;

/** Keeps each file compressed in memory: the app is 12 MB, too much to compress for each visitor. */
export function gzipOnce(): onSendAsyncHookHandler {
  const files = new Map<string, Promise<Buffer>>();

  return async (request, reply, payload) => {
    if (
      reply.statusCode !== 200 ||
      !(payload instanceof Readable) ||
      !COMPRESSIBLE.test(String(reply.getHeader('content-type')))
    ) {
      return payload;
    }

    reply.header('vary', 'accept-encoding');

    if (
      request.method !== 'GET' ||
      !/\bgzip\b(?!;q=0(\.0*)?(,|$))/.test(
        String(request.headers['accept-encoding'])
      )
    ) {
      return payload;
    }

    const key = JSON.stringify([request.params, reply.getHeader('etag')]);
    let compressed = files.get(key);

    if (compressed) {
      payload.destroy();
    } else {
      if (files.size >= MOST_FILES) {
        files.clear();
      }

      compressed = buffer(payload).then(promisify(gzip));
      compressed.catch(() => files.delete(key));
      files.set(key, compressed);
    }

    reply.header('content-encoding', 'gzip').removeHeader('content-length');

    return compressed;
  };
}
