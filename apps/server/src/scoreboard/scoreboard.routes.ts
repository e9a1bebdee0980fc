import {
  credentialsSchema,
  linkSchema,
  scoreboardSyncRequestSchema,
  scoreboardSyncSchema
} from '@shooting/sync/protocol/scoreboard';
import { ApiError } from '@shooting/sync/service/api-error';
import type { Routes } from '../context';
import { configuredProvider } from './configured-provider';
import { describeLink } from './describe-link';
import { linkAccount } from './link-account';
import { deleteLink } from './links.repository';
import { startPoller, unchanged } from './poller';

const LINK = '/scoreboard/link';
const tags = ['scoreboard'];
const response = { 200: linkSchema };

export const scoreboardRoutes: Routes = async (app, context) => {
  const provider = configuredProvider(context.settings);
  const poller = provider && startPoller({ ...context, provider }, app.log);
  const describe = (userId: string) =>
    describeLink(context.db, userId, provider?.name ?? null);

  if (
    !provider &&
    (context.settings.siusClientId ?? context.settings.siusRedirectUri)
  ) {
    app.log.warn(
      'Scoreboard sync is off: it needs both SIUS_CLIENT_ID and SIUS_REDIRECT_URI.'
    );
  }

  app.addHook('preClose', async () => poller?.stop());

  app.get(
    LINK,
    {
      schema: {
        tags,
        summary: 'Read the state of the scoreboard link',
        response
      }
    },
    ({ user }) => describe(user.id)
  );

  app.post(
    LINK,
    {
      schema: {
        tags,
        summary: 'Link a scoreboard account',
        description:
          'A refused password gives the status `expired`, and any other failure `error`. Neither changes an earlier link.',
        body: credentialsSchema,
        response
      }
    },
    async ({ user, body, ip }) => {
      if (!provider) {
        throw new ApiError(
          409,
          'scoreboard_off',
          'Scoreboard sync is off on this server. Its operator has to set SIUS_CLIENT_ID and SIUS_REDIRECT_URI.'
        );
      }

      const failure = await linkAccount(
        { ...context, provider },
        { userId: user.id, address: ip },
        body
      );
      const link = await describe(user.id);

      if (!failure) {
        return link;
      }

      const { problem, message } = failure;

      app.log[problem === 'refused' ? 'info' : 'warn'](
        { provider: provider.id, problem },
        `scoreboard: ${message}`
      );

      return {
        ...link,
        status:
          problem === 'refused' ? ('expired' as const) : ('error' as const),
        problem
      };
    }
  );

  app.delete(
    LINK,
    {
      schema: {
        tags,
        summary: 'Unlink, keeping the imported sessions',
        response
      }
    },
    async ({ user }) => {
      await deleteLink(context, user.id);

      return describe(user.id);
    }
  );

  app.post(
    '/scoreboard/sync',
    {
      schema: {
        tags,
        summary: 'Ask the scoreboard for new and changed sessions now',
        body: scoreboardSyncRequestSchema.nullish(),
        response: { 200: scoreboardSyncSchema }
      }
    },
    async ({ user, body }) =>
      poller?.syncNow(user.id, body?.full) ?? unchanged()
  );
};
