import {
  passwordChangeSchema,
  normaliseRecoveryCode,
  recoveryCodeRequestSchema,
  refreshSchema,
  resetSchema,
  settingsChangeSchema,
  signInSchema,
  signUpSchema
} from '@shooting/api/account-requests';
import { changeSettings } from '@shooting/api/account-settings';
import { parseInput } from '@shooting/api/parse-input';
import { listRecords, readRecord } from '@shooting/api/read-records';
import {
  createBodySchemas,
  changeQuerySchema,
  listQuerySchema,
  recordParamsSchema
} from '@shooting/api/record-requests';
import type { FiringsCache } from '@shooting/api/session-firings';
import {
  changeRecord,
  createRecord,
  deleteRecord
} from '@shooting/api/write-records';
import {
  PUBLIC_KINDS,
  type PublicKind
} from '@shooting/domain/public-api/public-records';
import { syncRequestSchema } from '@shooting/sync/protocol/messages';
import { answerSync } from '@shooting/sync/service/answer-sync';
import { refusal } from '@shooting/sync/service/api-error';
import type { FakeAccounts, FakeUser } from './fake-accounts';

interface FakeRequest {
  /** Refuses unless the request carries a good access token. */
  user(): FakeUser;
  accessToken: string;
  id?: string;
  query: Record<string, string>;
  body: unknown;
  idempotencyKey?: string;
}

/** By method and path. A handler gives the answer's body, or nothing for a 204. */
type FakeRoutes = Record<string, (request: FakeRequest) => unknown>;

function authRoutes(accounts: FakeAccounts): FakeRoutes {
  return {
    'POST /auth/signup': ({ body }) => {
      const { email, password, deviceName } = parseInput(signUpSchema, body);

      return accounts.grant(accounts.create(email, password), { deviceName });
    },
    'POST /auth/login': ({ body }) => {
      const { email, password, deviceName } = parseInput(signInSchema, body);
      const user = accounts.users.get(email);

      if (user?.password !== password) {
        throw refusal('invalid_credentials');
      }

      return accounts.grant(user, { deviceName });
    },
    'POST /auth/refresh': ({ body }) =>
      accounts.refresh(parseInput(refreshSchema, body).refreshToken),
    'POST /auth/logout': ({ body }) =>
      accounts.signOut(parseInput(refreshSchema, body).refreshToken),
    'POST /auth/reset': ({ body }) => {
      const reset = parseInput(resetSchema, body);
      const user = accounts.users.get(reset.email);

      if (user?.recoveryCode !== normaliseRecoveryCode(reset.recoveryCode)) {
        throw refusal('invalid_recovery_code');
      }

      return accounts.setPassword(user, reset.newPassword);
    }
  };
}

function accountRoutes(accounts: FakeAccounts): FakeRoutes {
  return {
    'GET /account': ({ user }) => accounts.readProfile(user()),
    'PATCH /account': async ({ user, body }) => {
      await changeSettings(
        user().records,
        parseInput(settingsChangeSchema, body),
        accounts.newId
      );

      return accounts.readProfile(user());
    },
    'DELETE /account': ({ user }) => accounts.delete(user()),
    'POST /account/password': ({ user, body }) => {
      const { password } = user();
      const change = parseInput(passwordChangeSchema, body);

      if (change.currentPassword !== password) {
        throw refusal('wrong_password');
      }

      return accounts.setPassword(user(), change.newPassword);
    },
    'GET /account/devices': ({ accessToken }) => ({
      devices: accounts.listDevices(accessToken)
    }),
    'DELETE /account/devices/:id': request =>
      accounts.signDeviceOut(
        request.user(),
        parseInput(recordParamsSchema, request).id
      ),
    'POST /account/recovery-code': ({ user, body }) => {
      if (
        user().password !== parseInput(recoveryCodeRequestSchema, body).password
      ) {
        throw refusal('wrong_password');
      }

      const recoveryCode = accounts.newId().slice(0, 23).toUpperCase();

      user().recoveryCode = normaliseRecoveryCode(recoveryCode);

      return { recoveryCode };
    }
  };
}

function recordRoutes(kind: PublicKind, now: () => number): FakeRoutes {
  const bodies = createBodySchemas(kind);
  const firingsCache: FiringsCache = new Map();
  const collection = ({ user, idempotencyKey }: FakeRequest) => ({
    records: user().records,
    userId: user().id,
    kind,
    firingsCache,
    nowMs: now(),
    idempotencyKey
  });
  const record = (request: FakeRequest) => ({
    ...collection(request),
    ...parseInput(recordParamsSchema, request)
  });
  const baseRev = ({ query }: FakeRequest) =>
    parseInput(changeQuerySchema, query).baseRev;

  return {
    [`GET /${kind}`]: request =>
      listRecords(
        collection(request),
        parseInput(listQuerySchema, request.query).since
      ),
    [`GET /${kind}/:id`]: request =>
      readRecord(collection(request), record(request).id),
    [`POST /${kind}`]: request => {
      const owned = collection(request);
      const { id, ...sent } = parseInput(bodies.create, request.body);

      return createRecord({ ...owned, id }, sent);
    },
    [`PATCH /${kind}/:id`]: request =>
      changeRecord(
        record(request),
        baseRev(request),
        parseInput(bodies.change, request.body)
      ),
    [`DELETE /${kind}/:id`]: request =>
      deleteRecord(record(request), baseRev(request), now())
  };
}

export function fakeRoutes(accounts: FakeAccounts): FakeRoutes {
  const routes: FakeRoutes = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /sync': ({ user, body }) =>
      answerSync(
        user().records,
        parseInput(syncRequestSchema, body),
        accounts.now
      ),
    ...authRoutes(accounts),
    ...accountRoutes(accounts)
  };

  for (const kind of PUBLIC_KINDS) {
    Object.assign(routes, recordRoutes(kind, accounts.now));
  }

  return routes;
}
