import { startDemo } from './start-demo';

try {
  const { url, signIn, standIn, close } = await startDemo(process.env);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, close);
  }

  console.log(`The demo is at ${url}/app/
Its data is kept in memory and is gone when you stop it.

Sign in as a sample shooter with two years of history:
  E-mail    ${signIn.email}
  Password  ${signIn.password}

Link the stand-in scoreboard under More > Scoreboard link:
  E-mail    ${standIn.account.email}
  Password  ${standIn.account.password}
Shoot a new session on it at ${standIn.controlUrl}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
