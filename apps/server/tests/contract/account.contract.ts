import {
  toTokenStub,
  type Device,
  type Grant
} from '@shooting/sync/protocol/accounts';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  assertHolds,
  assertRefused,
  clientOf,
  PASSWORD,
  signUp
} from '../support/test-client';
import type { Subject } from './subject';

export function accountContract({ target, advanceClock }: Subject): void {
  const call = clientOf(target);
  const logIn = (email: string, password: string) =>
    call<Grant>('POST /auth/login', { email, password });
  const refresh = ({ refreshToken }: { refreshToken: string }) =>
    call<Grant>('POST /auth/refresh', { refreshToken });
  const account = ({ accessToken }: { accessToken: string }) =>
    clientOf(target, accessToken)('GET /account');

  it('knows an e-mail in any letter case and with spaces around it', async () => {
    const { email, user } = await signUp(target);
    const typed = ` ${email.toUpperCase()} `;

    assert.equal((await logIn(typed, PASSWORD)).body.user.id, user.id);
    assertRefused(
      await call('POST /auth/signup', { email: typed, password: PASSWORD }),
      409,
      'email_taken'
    );
  });

  it('refuses a wrong password and an unknown e-mail alike', async () => {
    const { email } = await signUp(target);
    const wrong = await logIn(email, 'not the password');

    assertRefused(wrong, 401, 'invalid_credentials');
    assert.deepEqual(
      (await logIn('nobody@example.com', PASSWORD)).body,
      wrong.body
    );
  });

  it('names what is wrong with a sign-up', async () => {
    for (const [email, password, cause] of [
      ['shooter@example.com', 'short', /^password: .*8 characters/],
      ['shooter', PASSWORD, /^email/],
      ['sho\0oter@example.com', PASSWORD, /^email/]
    ] as const) {
      assertRefused(
        await call('POST /auth/signup', { email, password }),
        400,
        'invalid_input',
        cause
      );
    }
  });

  it('ends an access token after 15 minutes, and refreshes it', async () => {
    const shooter = await signUp(target);

    advanceClock(899_000);
    assert.equal((await account(shooter)).status, 200);
    advanceClock(1000);
    assertRefused(await account(shooter), 401, 'invalid_token');
    assert.equal((await account((await refresh(shooter)).body)).status, 200);
  });

  it('takes neither token in place of the other', async () => {
    const { accessToken, refreshToken } = await signUp(target);

    assert.equal((await account({ accessToken: refreshToken })).status, 401);
    assert.equal((await refresh({ refreshToken: accessToken })).status, 401);
  });

  it('keeps a refresh token until a successor is used', async () => {
    const shooter = await signUp(target);
    const kept = (await refresh(shooter)).body;
    const lost = (await refresh(shooter)).body;

    assert.equal((await refresh(kept)).status, 200);
    assertRefused(await refresh(shooter), 401, 'invalid_token');
    assertRefused(await refresh(lost), 401, 'invalid_token');
  });

  it('signs out one device and leaves the other', async () => {
    const phone = await signUp(target);
    const tablet = (await logIn(phone.email, PASSWORD)).body;

    assert.equal((await call('POST /auth/logout', phone)).status, 204);
    assert.equal((await account(phone)).status, 401);
    assert.equal((await refresh(phone)).status, 401);
    assert.equal((await refresh(tablet)).status, 200);
  });

  it('ends a copied token that has moved on when the owner signs out', async () => {
    const owner = await signUp(target);
    const copy = (await refresh((await refresh(owner)).body)).body;

    assert.equal((await call('POST /auth/logout', owner)).status, 204);
    assert.equal((await account(copy)).status, 401);
    assert.equal((await refresh(copy)).status, 401);
  });

  it('lets a token without its secret sign out and learn of a deletion, and no more', async () => {
    const tablet = await signUp(target);
    const phone = (await logIn(tablet.email, PASSWORD)).body;
    const stub = { refreshToken: toTokenStub(tablet.refreshToken) };

    assertRefused(await refresh(stub), 401, 'invalid_token');
    await call('POST /auth/logout', stub);
    assert.equal((await account(tablet)).status, 401);
    await clientOf(target, phone.accessToken)('DELETE /account');
    assertRefused(await refresh(stub), 410, 'account_deleted');
  });

  it('lists each signed-in device once, and lets only its owner end it', async () => {
    const phone = await signUp(target);
    const stranger = await signUp(target);
    const list = async () =>
      (await phone.call<{ devices: Device[] }>('GET /account/devices')).body
        .devices;
    const first = await call<Grant>('POST /auth/login', {
      email: phone.email,
      password: PASSWORD,
      deviceName: 'Club tablet'
    });

    advanceClock(60_000);

    const tablet = (await refresh(first.body)).body;
    const [own, other, ...rest] = await list();

    assert.ok(own?.isCurrent && other);
    assert.deepEqual(rest, []);
    assertHolds(other, { name: 'Club tablet', isCurrent: false });
    assert.equal(
      Date.parse(other.lastActiveAt) - Date.parse(other.signedInAt ?? ''),
      60_000
    );

    const end = `DELETE /account/devices/${other.id}`;

    assertRefused(await stranger.call(end), 404, 'not_found');
    assert.equal((await phone.call(end)).status, 204);
    assert.equal((await account(tablet)).status, 401);
    assert.equal((await refresh(tablet)).status, 401);
    assert.deepEqual(await list(), [own]);
  });

  it('makes a recovery code only with the password, and voids it with the next password', async () => {
    const { email, call: own } = await signUp(target);
    const makeCode = (body?: object) =>
      own('POST /account/recovery-code', body);

    assertRefused(await makeCode(), 400, 'invalid_input', /^password/);
    assertRefused(
      await makeCode({ password: 'a guess' }),
      403,
      'wrong_password'
    );

    const { recoveryCode } = (await makeCode({ password: PASSWORD })).body;
    const changed = await own<Grant>('POST /account/password', {
      currentPassword: PASSWORD,
      newPassword: 'a new password'
    });

    assertRefused(
      await call('POST /auth/reset', {
        email,
        recoveryCode,
        newPassword: 'taken over'
      }),
      401,
      'invalid_recovery_code'
    );
    assert.equal(changed.body.user.hasRecoveryCode, false);
  });

  it('signs other devices out when the password changes', async () => {
    const phone = await signUp(target);
    const tablet = (await logIn(phone.email, PASSWORD)).body;
    const change = (currentPassword: string) =>
      phone.call<Grant>('POST /account/password', {
        currentPassword,
        newPassword: 'a new password'
      });

    assertRefused(await change('a guess'), 403, 'wrong_password');
    assert.equal((await account((await change(PASSWORD)).body)).status, 200);
    assert.equal((await account(tablet)).status, 401);
    assert.equal((await refresh(tablet)).status, 401);
    assert.equal((await logIn(phone.email, PASSWORD)).status, 401);
    assert.equal((await logIn(phone.email, 'a new password')).status, 200);
  });

  it('resets a password once with the latest recovery code, however it is typed', async () => {
    const shooter = await signUp(target);
    const newCode = async () =>
      String(
        (
          await shooter.call('POST /account/recovery-code', {
            password: PASSWORD
          })
        ).body.recoveryCode
      );
    const reset = (recoveryCode: string) =>
      call<Grant>('POST /auth/reset', {
        email: shooter.email,
        recoveryCode,
        newPassword: 'a new password'
      });

    assertRefused(await reset(''), 401, 'invalid_recovery_code');

    const [old, code] = [await newCode(), await newCode()];

    assert.equal((await account(shooter)).body.hasRecoveryCode, true);
    assertRefused(await reset(old), 401, 'invalid_recovery_code');

    const { body } = await reset(code.toLowerCase().replaceAll('-', ' '));

    assert.equal(body.user.hasRecoveryCode, false);
    assertRefused(await reset(code), 401, 'invalid_recovery_code');
    assert.equal((await refresh(shooter)).status, 401);
    assert.equal((await logIn(shooter.email, 'a new password')).status, 200);
  });

  it('keeps settings as the records that devices sync', async () => {
    const { call: own, sync, user } = await signUp(target);

    assert.equal(user.mainDiscipline, null);
    await own('PATCH /account', { mainDiscipline: '50m-pistol' });
    assertHolds((await sync()).changes[0], {
      kind: 'settings',
      id: 'mainDiscipline',
      data: { value: '50m-pistol' }
    });
    await sync({
      operations: [
        {
          opId: 'a',
          kind: 'settings',
          id: 'hand',
          baseRev: 0,
          data: { value: 'left' }
        }
      ]
    });
    assertRefused(
      await own('PATCH /account', { hand: 'right', timeZone: 'Mars' }),
      400,
      'invalid_input',
      /^timeZone/
    );
    assertHolds((await own('GET /account')).body, {
      mainDiscipline: '50m-pistol',
      hand: 'left'
    });
  });

  it("answers 410 to a deleted account's tokens, also once the e-mail is used again", async () => {
    const phone = await signUp(target);
    const { email } = phone;
    const tablet = (await logIn(email, PASSWORD)).body;

    assert.equal((await phone.call('DELETE /account')).status, 204);
    assert.equal((await logIn(email, PASSWORD)).status, 401);
    assert.equal(
      (await call('POST /auth/signup', { email, password: PASSWORD })).status,
      201
    );
    advanceClock(3_600_000);
    assertRefused(await account(tablet), 410, 'account_deleted');
    assertRefused(await refresh(tablet), 410, 'account_deleted');
    assert.equal(
      (await refresh({ refreshToken: 'unknown.token' })).status,
      401
    );
  });
}
