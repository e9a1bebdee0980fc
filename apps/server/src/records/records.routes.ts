import { listRecords, readRecord } from '@shooting/api/read-records';
import {
  createBodySchemas,
  changeQuerySchema,
  listQuerySchema,
  recordParamsSchema as params,
  writeHeadersSchema as headers
} from '@shooting/api/record-requests';
import type { SessionFirings } from '@shooting/api/session-firings';
import {
  changeRecord,
  createRecord,
  deleteRecord
} from '@shooting/api/write-records';
import {
  PUBLIC_KINDS,
  PUBLIC_SHAPES,
  type PublicKind
} from '@shooting/domain/public-api/public-records';
import { instant } from '@shooting/domain/schemas/fields';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { User } from '../account/users.table';
import type { Routes } from '../context';
import { errorSchema } from '../http/errors';
import { enqueuePage } from './page-queue';
import { getUserRecords } from './user-records';

/** Some 30 MB, for the round counts of the users who asked for firearms last. */
const CACHED_SESSIONS = 100_000;

function createAnswerSchemas(kind: PublicKind) {
  const { sent, computed } = PUBLIC_SHAPES[kind];
  const row = z.object({ id: z.string(), rev: z.int(), userId: z.string() });
  const item: z.ZodType = z.union([
    row.extend({ ...sent.shape, ...computed }),
    row.extend({ deletedAt: instant })
  ]);

  return {
    item,
    page: z.object({
      items: z.array(item),
      cursor: z.int(),
      more: z.boolean()
    }),
    conflict: errorSchema.extend({ current: item })
  };
}

function createRoutes(kind: PublicKind): Routes {
  const tags = [kind];
  const bodies = createBodySchemas(kind);
  const { item, page, conflict } = createAnswerSchemas(kind);
  const change = {
    tags,
    params,
    headers,
    querystring: changeQuerySchema,
    response: { 200: item, 409: conflict }
  };

  return async (app, context) => {
    const firingsCache = new LRUCache<string, SessionFirings>({
      maxSize: CACHED_SESSIONS,
      sizeCalculation: ({ newestFirst }) => newestFirst.length + 1
    });
    const toCollection = ({ user }: { user: User }) => ({
      records: getUserRecords(context, user),
      userId: user.id,
      kind,
      firingsCache
    });
    const toWrite = (
      request: { user: User; headers: z.infer<typeof headers> },
      id: string
    ) => ({
      ...toCollection(request),
      id,
      nowMs: context.now(),
      idempotencyKey: request.headers['idempotency-key']
    });

    app.get(
      `/${kind}`,
      {
        schema: {
          tags,
          summary: 'List what changed since a cursor, deletions included',
          querystring: listQuerySchema,
          response: { 200: page }
        }
      },
      request =>
        enqueuePage(request.user.id, () =>
          listRecords(toCollection(request), request.query.since)
        )
    );

    app.get(
      `/${kind}/:id`,
      {
        schema: { tags, summary: 'Read one', params, response: { 200: item } }
      },
      request => readRecord(toCollection(request), request.params.id)
    );

    app.post(
      `/${kind}`,
      {
        schema: {
          tags,
          summary: 'Add one, with an id that the client makes',
          headers,
          body: bodies.create,
          response: { 201: item, 409: conflict }
        }
      },
      async (request, reply) => {
        const { id, ...sent } = request.body;

        return reply
          .code(201)
          .send(await createRecord(toWrite(request, id), sent));
      }
    );

    app.patch(
      `/${kind}/:id`,
      {
        schema: {
          ...change,
          summary: 'Change the fields that are sent; null clears one',
          body: bodies.change
        }
      },
      request =>
        changeRecord(
          toWrite(request, request.params.id),
          request.query.baseRev,
          request.body
        )
    );

    app.delete(
      `/${kind}/:id`,
      { schema: { ...change, summary: 'Delete one' } },
      request =>
        deleteRecord(
          toWrite(request, request.params.id),
          request.query.baseRev,
          context.now()
        )
    );
  };
}

export const recordRoutes: Routes = async (app, context) => {
  for (const kind of PUBLIC_KINDS) {
    await app.register(createRoutes(kind), context);
  }
};
