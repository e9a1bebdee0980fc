import {
  linkListSchema,
  linkRequestSchema,
  linkSchema,
  providerChoiceSchema,
  revisionSchema,
  scoreboardSyncRequestSchema,
  scoreboardSyncSchema
} from '@shooting/api/scoreboard';
import { z } from 'zod';
import type { Routes } from '../context';
import { deleteLink } from './links.repository';
import { addRangeRoutes } from './ranges/range.routes';
import { requireService, startScoreboards } from './scoreboards';

const LINK = '/scoreboard/link';
const tags = ['scoreboard'];
const querystring = providerChoiceSchema;
const response = { 200: linkSchema };

export const scoreboardRoutes: Routes = async (app, context) => {
  const scoreboards = startScoreboards(context, app.log);

  app.addHook('preClose', () => scoreboards.stop());
  addRangeRoutes(app, scoreboards);

  app.get(
    '/scoreboard/links',
    {
      schema: {
        tags,
        summary: 'Read the state of every provider',
        response: { 200: linkListSchema }
      }
    },
    async ({ user }) => ({ links: await scoreboards.describeAll(user.id) })
  );

  app.get(
    LINK,
    {
      schema: {
        tags,
        summary: 'Read the state of one link',
        querystring,
        response
      }
    },
    ({ user, query }) =>
      scoreboards.describe(scoreboards.find(query.provider), user.id)
  );

  app.post(
    LINK,
    {
      schema: {
        tags,
        summary: 'Link a scoreboard account, or follow a range',
        description:
          'An account takes `email` and `password`; a range takes `club`, `range` and either `name` or `lane`. A refused password gives the status `expired`, and any other failure `error`. Neither changes an earlier link.',
        querystring,
        body: linkRequestSchema,
        response: { 200: linkSchema.extend({ message: z.string().optional() }) }
      }
    },
    async ({ user, body, query, ip }) => {
      const scoreboard = scoreboards.find(body.provider ?? query.provider);
      const failure = await requireService(scoreboard).link(
        { userId: user.id, address: ip },
        body
      );
      const link = await scoreboards.describe(scoreboard, user.id);

      if (!failure) {
        return link;
      }

      const { problem, message } = failure;

      app.log[problem === 'refused' ? 'info' : 'warn'](
        { provider: scoreboard.id, problem },
        `scoreboard: ${message}`
      );

      return {
        ...link,
        status:
          problem === 'refused' ? ('expired' as const) : ('error' as const),
        problem,
        message
      };
    }
  );

  app.delete(
    LINK,
    {
      schema: {
        tags,
        summary: 'Unlink, keeping the imported sessions',
        querystring,
        response
      }
    },
    async ({ user, query }) => {
      const scoreboard = scoreboards.find(query.provider);

      await scoreboard.service?.forget?.(user.id);
      await deleteLink(context, { userId: user.id, provider: scoreboard.id });

      return scoreboards.describe(scoreboard, user.id);
    }
  );

  app.post(
    '/scoreboard/sync',
    {
      schema: {
        tags,
        summary:
          'Ask every linked provider, or the named one, for new and changed sessions now',
        body: scoreboardSyncRequestSchema.nullish(),
        response: { 200: scoreboardSyncSchema }
      }
    },
    ({ user, body }) => scoreboards.syncNow(user.id, body?.provider, body?.full)
  );

  app.get(
    '/scoreboard/revision',
    {
      schema: {
        tags,
        summary: 'Read a number that rises with every change to the records',
        description:
          'Cheap enough to ask every second while a session is live.',
        response: { 200: revisionSchema }
      }
    },
    ({ user }) => ({ rev: user.lastRev })
  );
};
