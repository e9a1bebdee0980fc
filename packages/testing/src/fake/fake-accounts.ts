import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { Tokens } from '@shooting/sync/protocol/accounts';
import type { Profile } from '@shooting/sync/service/account-requests';
import { readSettings } from '@shooting/sync/service/account-settings';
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

  async profileOf(user: FakeUser): Promise<Profile> {
    const { id, email, createdAt, recoveryCode, records } = user;

    return {
      id,
      email,
      createdAt,
      hasRecoveryCode: recoveryCode !== undefined,
      ...(await readSettings(records))
    };
  }

  async grant(user: FakeUser, previous?: FakeGrant) {
    const tokens = {
      accessToken: `${user.id}.${this.newId()}`,
      refreshToken: `${user.id}.${this.newId()}`
    };

    this.grants.push({
      ...tokens,
      user,
      signInId: previous?.signInId ?? this.newId(),
      generation: (previous?.generation ?? 0) + 1,
      accessEndsAt: this.now() + ACCESS_TOKEN_SECONDS * 1000
    });

    return {
      ...tokens,
      expiresIn: ACCESS_TOKEN_SECONDS,
      user: await this.profileOf(user)
    };
  }

  userOf(accessToken: string): FakeUser {
    const grant = this.grants.find(each => each.accessToken === accessToken);

    if (!grant || grant.accessEndsAt <= this.now()) {
      throw this.refusalOf(accessToken);
    }

    return grant.user;
  }

  refresh(refreshToken: string) {
    const used = this.grantOf(refreshToken);

    if (!used) {
      throw this.refusalOf(refreshToken);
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
    const signInId = this.grantOf(refreshToken)?.signInId;

    this.endGrants(grant => grant.signInId === signInId);
  }

  setPassword(user: FakeUser, password: string) {
    user.password = password;
    this.endGrants(grant => grant.user === user);

    return this.grant(user);
  }

  expireAccessTokens(): void {
    this.grants.forEach(grant => (grant.accessEndsAt = 0));
  }

  signEveryoneOut(): void {
    this.grants = [];
  }

  private grantOf(refreshToken: string): FakeGrant | undefined {
    return this.grants.find(grant => grant.refreshToken === refreshToken);
  }

  private endGrants(isEnded: (grant: FakeGrant) => boolean): void {
    this.grants = this.grants.filter(grant => !isEnded(grant));
  }

  private refusalOf(token: string) {
    const [userId = ''] = token.split('.');

    return refusal(
      this.deletedIds.has(userId) ? 'account_deleted' : 'invalid_token'
    );
  }
}
