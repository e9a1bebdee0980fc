import assert from 'node:assert/strict';
import { it } from 'node:test';
import { settingsFromEnvironment } from '../src/settings';
import { assertHolds } from './support/test-client';

it('listens on loopback and trusts no proxy by default', () => {
  assertHolds(settingsFromEnvironment({ PORT: '', DATABASE_URL: ' ' }), {
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    trustProxy: undefined,
    secretKey: undefined
  });
});

it('reads each setting from its variable', () => {
  assertHolds(
    settingsFromEnvironment({
      PORT: '0',
      DATA_DIR: '/srv/shooting',
      TRUST_PROXY: 'loopback, 10.0.0.0/8'
    }),
    { port: 0, dataDir: '/srv/shooting', trustProxy: 'loopback, 10.0.0.0/8' }
  );
});

it('names every variable that is wrong, and never its value', () => {
  assert.throws(
    () =>
      settingsFromEnvironment({
        PORT: 'eighty',
        DATABASE_URL: 'mysql://user:hidden@localhost',
        TRUST_PROXY: 'true'
      }),
    ({ message }: Error) =>
      /^PORT: .*\nDATABASE_URL: .*\nTRUST_PROXY: /.test(message) &&
      !message.includes('hidden')
  );
});

it('refuses to believe every address about who is calling', () => {
  for (const TRUST_PROXY of ['0.0.0.0/0', 'loopback, ::/0']) {
    assert.throws(
      () => settingsFromEnvironment({ TRUST_PROXY }),
      /TRUST_PROXY: A \/0 range/
    );
  }
});
