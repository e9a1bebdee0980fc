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

Stand-ins for SIUS, DISAG and Megalink are linked, and Home shows a Megalink
card being shot. To link SIUS or DISAG again under More > Scoreboard link:
  E-mail    ${standIn.account.email}
  Password  ${standIn.account.password}
Shoot a new SIUS session at ${standIn.controlUrl}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
