import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorSchema } from './errors';

const API_VERSION = '1';

/** Describes every route that is added after it, from the schemas that check the requests. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shooting Sport Training', version: API_VERSION },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } }
      }
    },
    transform: ({ schema = {}, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          security: rest.route.config?.isPublic ? [] : [{ accessToken: [] }],
          response: { ...(schema.response ?? {}), default: errorSchema }
        }
      })
  });

  app.get(
    '/openapi.json',
    {
      config: { isPublic: true },
      schema: {
        tags: ['server'],
        summary: 'This document',
        response: { 200: z.looseObject({}) }
      }
    },
    () => app.swagger()
  );
}
