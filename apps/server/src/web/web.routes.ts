import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { ApiError } from '@shooting/sync/service/api-error';
import type { FastifyPluginAsync } from 'fastify';
import { existsSync } from 'node:fs';
import { extname, join, resolve } from 'node:path';
import { SECURITY_HEADERS } from './security-headers';

const PAGE = 'index.html';

/** The export puts a hash of the content in these names. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export const webRoutes: FastifyPluginAsync<{ webDir: string }> = async (
  app,
  { webDir }
) => {
  const root = resolve(webDir);

  await app.register(helmet, SECURITY_HEADERS);
  await app.register(staticFiles, {
    root,
    serve: false,
    // A missing build is reported to whoever asks for the page.
    suppressWarning: true,
    cacheControl: false,
    preCompressed: true,
    // Assets of packages are exported under node_modules/.pnpm.
    dotfiles: 'allow'
  });

  for (const path of ['/', '/app']) {
    app.get(path, (_request, reply) => reply.redirect('/app/'));
  }

  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    const isScreen = extname(path) === '';

    if (isScreen && !existsSync(join(root, PAGE))) {
      throw new ApiError(404, 'not_built', 'The web app has not been built.');
    }

    return reply
      .header(
        'cache-control',
        HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache'
      )
      .sendFile(isScreen ? PAGE : path);
  });
};
