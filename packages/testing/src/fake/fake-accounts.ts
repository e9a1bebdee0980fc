import type { Profile } from '@shooting/api/account-requests';
import { readSettings } from '@shooting/api/account-settings';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import {
  compareDevices,
  type Device,
  type Tokens
} from '@shooting/sync/protocol/accounts';
import { refusal } from '@shooting/sync/service/api-error';
import { MemoryRecords } from './memory-records';

const ACCESS_TOKEN_SECONDS = 900;

export interface FakeUser {
  id: string;
  email: string;
  password: string;
  recoveryCode?: string;
  createdAt: string;
  records: MemoryRecords;
}

interface FakeGrant extends Tokens {
  user: FakeUser;
  signInId: string;
  generation: number;
  deviceName: string | null;
  signedInAt: string;
  issuedAt: string;
  accessEndsAt: number;
}

/** Accounts and tokens by the server's rules. Nothing here is secret or random. */
export class FakeAccounts {
  readonly users = new Map<string, FakeUser>();
  private grants: FakeGrant[] = [];
  private readonly deletedIds = new Set<string>();
  private idsMade = 0;

  constructor(readonly now: () => number) {}

  readonly newId = () => derivedId('fake', String(++this.idsMade));

  create(email: string, password: string): FakeUser {
    if (this.users.has(email)) {
      throw refusal('email_taken');
    }

    const user = {
      id: this.newId(),
      email,
      password,
      createdAt: new Date(this.now()).toISOString(),
      records: new MemoryRecords()
    };

    this.users.set(email, user);

    return user;
  }

  delete(user: FakeUser): void {
    this.users.delete(user.email);
    this.deletedIds.add(user.id);
    this.endGrants(grant => grant.user === user);
  }

  async readProfile(user: FakeUser): Promise<Profile> {
    const { id, email, createdAt, recoveryCode, records } = user;

    return {
      id,
      email,
      createdAt,
      hasRecoveryCode: recoveryCode !== undefined,
      ...(await readSettings(records))
    };
  }

  async grant(user: FakeUser, previous?: Partial<FakeGrant>) {
    const signInId = previous?.signInId ?? this.newId();
    const issuedAt = new Date(this.now()).toISOString();
    const tokens = {
      accessToken: `${user.id}.${this.newId()}`,
      refreshToken: `${user.id}.${signInId}.${this.newId()}`
    };

    this.grants.push({
      ...tokens,
      user,
      signInId,
      deviceName: previous?.deviceName ?? null,
      signedInAt: previous?.signedInAt ?? issuedAt,
      issuedAt,
      generation: (previous?.generation ?? 0) + 1,
      accessEndsAt: this.now() + ACCESS_TOKEN_SECONDS * 1000
    });

    return {
      ...tokens,
      expiresIn: ACCESS_TOKEN_SECONDS,
      user: await this.readProfile(user)
    };
  }

  authenticate(accessToken: string): FakeUser {
    const grant = this.grants.find(each => each.accessToken === accessToken);

    if (!grant || grant.accessEndsAt <= this.now()) {
      throw this.refuseToken(accessToken);
    }

    return grant.user;
  }

  refresh(refreshToken: string) {
    const used = this.findGrant(refreshToken);

    if (!used) {
      throw this.refuseToken(refreshToken);
    }

    this.endGrants(
      grant =>
        grant !== used &&
        grant.signInId === used.signInId &&
        grant.generation <= used.generation
    );

    return this.grant(used.user, used);
  }

  signOut(refreshToken: string): void {
    const [, signInId] = refreshToken.split('.');

    this.endGrants(grant => grant.signInId === signInId);
  }

  listDevices(accessToken: string): Device[] {
    const user = this.authenticate(accessToken);
    const own = this.grants.filter(grant => grant.user === user);
    const current = own.find(grant => grant.accessToken === accessToken);
    const newest = new Map(own.map(grant => [grant.signInId, grant]));

    return [...newest.values()]
      .map(grant => ({
        id: grant.signInId,
        name: grant.deviceName,
        signedInAt: grant.signedInAt,
        lastActiveAt: grant.issuedAt,
        isCurrent: grant.signInId === current?.signInId
      }))
      .sort(compareDevices);
  }

  signDeviceOut(user: FakeUser, signInId: string): void {
    const isEnded = (grant: FakeGrant) =>
      grant.user === user && grant.signInId === signInId;

    if (!this.grants.some(isEnded)) {
      throw refusal('not_found');
    }

    this.endGrants(isEnded);
  }

  setPassword(user: FakeUser, password: string) {
    user.password = password;
    user.recoveryCode = undefined;
    this.endGrants(grant => grant.user === user);

    return this.grant(user);
  }

  expireAccessTokens(): void {
    this.grants.forEach(grant => (grant.accessEndsAt = 0));
  }

  signEveryoneOut(): void {
    this.grants = [];
  }

  private findGrant(refreshToken: string): FakeGrant | undefined {
    return this.grants.find(grant => grant.refreshToken === refreshToken);
  }

  private endGrants(isEnded: (grant: FakeGrant) => boolean): void {
    this.grants = this.grants.filter(grant => !isEnded(grant));
  }

  private refuseToken(token: string) {
    const [userId = ''] = token.split('.');

    return refusal(
      this.deletedIds.has(userId) ? 'account_deleted' : 'invalid_token'
    );
  }
}
