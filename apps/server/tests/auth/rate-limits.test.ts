import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { issueResetCode, RESET_CODE_HOURS } from '../../src/auth/credentials';
import type { RunningServer } from '../../src/server';
import {
  assertRefused,
  clientOf,
  PASSWORD,
  signUp
} from '../support/test-client';
import { ENGINES, startTestServer } from '../support/test-server';

const WINDOW_MS = 15 * 60_000;

for (const [engine, options] of ENGINES) {
  describe(`rate limits on ${engine}`, options, () => {
    let clock = Date.UTC(2026, 5, 1);
    let server: RunningServer;

    const logIn = (email: string, password: string, from = '192.0.2.1') =>
      clientOf(server)(
        'POST /auth/login',
        { email, password },
        { 'x-forwarded-for': from }
      );

    async function statusesOf(
      times: number,
      attempt: (at: number) => Promise<{ status: number }>
    ) {
      const answers = await Promise.all(
        Array.from({ length: times }, (_, at) => attempt(at))
      );

      return answers.map(({ status }) => status).sort();
    }

    before(async () => {
      server = await startTestServer(engine, {
        now: () => clock,
        trustProxy: 'loopback',
        failuresPerAccountAndAddress: 2,
        failuresPerAccount: 4,
        failuresPerAddress: 6,
        signUpsPerAddress: 3
      });
    });
    beforeEach(() => (clock += WINDOW_MS));
    after(() => server.close());

    it('stops guesses from one address, sent together or not, until the window ends', async () => {
      const { email } = await signUp(server);

      assert.deepEqual(
        await statusesOf(4, () => logIn(email, 'a guess')),
        [401, 401, 429, 429]
      );
      clock += 60_000;

      const refused = await logIn(email, PASSWORD);

      assertRefused(refused, 429, 'rate_limited');
      assert.equal(refused.headers.get('retry-after'), '840');
      assert.equal((await logIn(email, PASSWORD, '192.0.2.2')).status, 200);
      clock += WINDOW_MS;
      assert.equal((await logIn(email, PASSWORD)).status, 200);
    });

    it('stops guesses at one account from many addresses, and leaves the recovery code open', async () => {
      const { email, call } = await signUp(server);
      const { body } = await call('POST /account/recovery-code', {
        password: PASSWORD
      });

      assert.deepEqual(
        await statusesOf(5, at => logIn(email, 'a guess', `192.0.2.${at}`)),
        [401, 401, 401, 401, 429]
      );
      assert.equal(
        (
          await call('POST /auth/reset', {
            email,
            ...body,
            newPassword: PASSWORD
          })
        ).status,
        200
      );
    });

    it('stops one address from guessing at many accounts', async () => {
      const statuses = await statusesOf(7, at =>
        logIn(`shooter${at}@example.com`, 'a guess')
      );

      assert.deepEqual(statuses.slice(5), [401, 429]);
    });

    it('counts guesses at the recovery code and at the current password', async () => {
      const { email, call } = await signUp(server);
      const guess = {
        email,
        recoveryCode: 'AAAA',
        currentPassword: 'a guess',
        newPassword: PASSWORD
      };

      assert.deepEqual(
        await statusesOf(3, () => call('POST /auth/reset', guess)),
        [401, 401, 429]
      );
      assert.deepEqual(
        await statusesOf(3, () => call('POST /account/password', guess)),
        [403, 403, 429]
      );
    });

    it('counts guesses at the password that a recovery code needs', async () => {
      const { call } = await signUp(server);

      assert.deepEqual(
        await statusesOf(3, () =>
          call('POST /account/recovery-code', { password: 'a guess' })
        ),
        [403, 403, 429]
      );
    });

    it("ends the operator's code with a new password, or after a day", async () => {
      const { email, call } = await signUp(server);
      const reset = (recoveryCode?: string) =>
        call('POST /auth/reset', {
          email,
          recoveryCode,
          newPassword: PASSWORD
        });
      const voided = await issueResetCode(server.context, email);

      await call('POST /account/password', {
        currentPassword: PASSWORD,
        newPassword: PASSWORD
      });
      assertRefused(await reset(voided), 401, 'invalid_recovery_code');

      const late = await issueResetCode(server.context, email);

      clock += RESET_CODE_HOURS * 3_600_000;
      assertRefused(await reset(late), 401, 'invalid_recovery_code');
    });

    it('never counts a right password', async () => {
      const { email } = await signUp(server);

      assert.deepEqual(
        await statusesOf(8, () => logIn(email, PASSWORD)),
        Array(8).fill(200)
      );
    });

    it('limits sign-ups from one address', async () => {
      const statuses = await statusesOf(4, at =>
        clientOf(server)('POST /auth/signup', {
          email: `new${at}@example.com`,
          password: PASSWORD
        })
      );

      assert.deepEqual(statuses, [201, 201, 201, 429]);
    });
  });
}
