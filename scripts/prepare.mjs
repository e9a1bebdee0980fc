// Builds what the package ships. npm runs this for `npm pack` and for an install from a git URL.
import { buildWebIfStale } from './web-build.mjs';
import { install, run } from './workspace.mjs';

// pnpm runs it after every install of the workspace too, where there is nothing to ship.
if (!process.env.npm_config_user_agent?.startsWith('pnpm')) {
  await install();
  await buildWebIfStale();
  await run('node bundle.mjs', { cwd: 'apps/server' });
}
