import {
  cardAnswerSchema,
  laneListSchema,
  linkSchema,
  rangeAddressSchema,
  rangeListSchema
} from '@shooting/api/scoreboard';
import { ApiError, invalidInput } from '@shooting/sync/service/api-error';
import { z } from 'zod';
import type { Routes } from '../../context';
import { keepProviderError } from '../provider';
import { requireService, type Scoreboards } from '../scoreboards';

const tags = ['scoreboard'];
const querystring = z.object({ provider: z.string().max(40) });
const response = { 200: linkSchema };

function refuseOutage(error: unknown): never {
  throw new ApiError(
    424,
    'scoreboard_unreachable',
    `The provider cannot be read. ${keepProviderError(error).message}`
  );
}

export function addRangeRoutes(
  app: Parameters<Routes>[0],
  scoreboards: Scoreboards
): void {
  function findService(provider: string) {
    const service = requireService(scoreboards.find(provider));

    if (!('listRanges' in service)) {
      throw invalidInput('provider: It has accounts, not ranges to follow.');
    }

    return service;
  }

  app.get(
    '/scoreboard/ranges',
    {
      schema: {
        tags,
        summary: 'List the ranges that are sending now',
        querystring,
        response: { 200: rangeListSchema }
      }
    },
    async ({ query }) => ({
      ranges: await findService(query.provider).listRanges().catch(refuseOutage)
    })
  );

  app.get(
    '/scoreboard/lanes',
    {
      schema: {
        tags,
        summary: "List a range's lanes, to pick a name or a lane",
        querystring: querystring.extend(rangeAddressSchema.shape),
        response: { 200: laneListSchema }
      }
    },
    async ({ query }) => ({
      lanes: await findService(query.provider)
        .listLanes(query)
        .catch(refuseOutage)
    })
  );

  app.post(
    '/scoreboard/cards/:id',
    {
      schema: {
        tags,
        summary: 'Say whether a waiting card is yours',
        params: z.object({ id: z.string() }),
        querystring,
        body: cardAnswerSchema,
        response
      }
    },
    async ({ user, query, params, body }) => {
      await findService(query.provider).answerCard(
        user.id,
        params.id,
        body.isMine
      );

      return scoreboards.describe(scoreboards.find(query.provider), user.id);
    }
  );

  app.post(
    '/scoreboard/stop',
    {
      schema: {
        tags,
        summary: 'Stop following, keeping the link and its open questions',
        querystring,
        response
      }
    },
    async ({ user, query }) => {
      await findService(query.provider).stopFollowing(user.id);

      return scoreboards.describe(scoreboards.find(query.provider), user.id);
    }
  );
}
