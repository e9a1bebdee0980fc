import { LIMITS } from '@shooting/domain/limits';
import {
  ApiError,
  invalidInput,
  refusal
} from '@shooting/sync/service/api-error';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { createLargeBodyQueue } from './large-body-queue';
import { limitUploadsUnderWay } from './upload-budget';

/** Five megabytes of `{},` would take a second and 200 MB to parse and check. */
const MAX_JSON_VALUES = 100_000;

export function refuseLargeBody({ user }: FastifyRequest): ApiError {
  return user
    ? refusal('too_large')
    : new ApiError(
        413,
        'too_large',
        'A request without a signed-in user is limited to 16 KB.'
      );
}

function findClosingQuote(json: string, opening: number): number {
  for (
    let at = json.indexOf('"', opening + 1);
    at >= 0;
    at = json.indexOf('"', at + 1)
  ) {
    let backslashes = 0;

    while (json[at - 1 - backslashes] === '\\') {
      backslashes += 1;
    }

    if (backslashes % 2 === 0) {
      return at;
    }
  }

  return json.length;
}

function countJsonValues(json: string): number {
  let count = 0;

  for (let at = 0; at < json.length; at++) {
    const character = json[at];

    if (character === '"') {
      at = findClosingQuote(json, at);
    } else if (character === ',' || character === '[' || character === '{') {
      count += 1;
    }
  }

  return count;
}

function isGzip({ headers }: FastifyRequest): boolean {
  const encoding = headers['content-encoding']?.toLowerCase() || 'identity';

  if (!['identity', 'gzip', 'x-gzip'].includes(encoding)) {
    throw refusal('unsupported_type');
  }

  return encoding !== 'identity';
}

/** Stops unpacking at the limit. */
function unpack(request: FastifyRequest, bytes: Buffer): Promise<Buffer> {
  return promisify(gunzip)(bytes, {
    maxOutputLength: request.routeOptions.bodyLimit
  }).catch(({ code }: NodeJS.ErrnoException) => {
    throw code === 'ERR_BUFFER_TOO_LARGE'
      ? refuseLargeBody(request)
      : invalidInput('The body is not valid gzip.');
  });
}

export function acceptJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  const waitForTurn = createLargeBodyQueue(app);

  async function readText(request: FastifyRequest, sent: Buffer) {
    const isPacked = isGzip(request);

    if (request.user && (isPacked || sent.length > LIMITS.publicRequestBytes)) {
      await waitForTurn(request);
    }

    const bytes = isPacked ? await unpack(request, sent) : sent;

    if (!isUtf8(bytes)) {
      throw invalidInput('The body is not UTF-8.');
    }

    const text = bytes.toString();

    if (countJsonValues(text) > MAX_JSON_VALUES) {
      throw new ApiError(
        413,
        'too_large',
        'A request is limited to 100,000 JSON values.'
      );
    }

    return text;
  }

  // Everything else, unknown addresses too, keeps the server's small limit.
  app.addHook('onRoute', route => {
    if (!route.config?.isPublic) {
      route.bodyLimit = LIMITS.requestBytes;
    }
  });
  limitUploadsUnderWay(app);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, sent, done) => {
      // Many clients name JSON on every call, also on those with no body.
      if (sent.length === 0) {
        done(null);
      } else {
        readText(request, sent).then(
          text => parseJson(request, text, done),
          done
        );
      }
    }
  );
}
