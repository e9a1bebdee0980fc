import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { Kind } from '@shooting/domain/schemas/kinds';
import {
  MAX_OPERATIONS,
  type SyncResponse
} from '@shooting/sync/protocol/messages';
import type { Grant } from '@shooting/sync/protocol/accounts';

const PASSWORD = 'ten point nine';

/** An account on the server, reached over HTTP as another program would. */
export class Shooter {
  readonly password = PASSWORD;
  readonly email = `shooter-${randomUUID().slice(0, 8)}@example.com`;
  private accessToken = '';

  private constructor(private readonly url: string) {}

  static async signUp(url: string): Promise<Shooter> {
    const shooter = new Shooter(url);

    shooter.accessToken = (await shooter.grant('/auth/signup')).accessToken;
    await shooter.call('PATCH', '/account', {
      mainDiscipline: '10m-air-pistol'
    });

    return shooter;
  }

  /** Throws unless the answer is a success. */
  async call<T = Record<string, unknown>>(
    method: string,
    path: string,
    body?: unknown
  ): Promise<T> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        authorization: `Bearer ${this.accessToken}`,
        ...(body !== undefined && { 'content-type': 'application/json' })
      },
      body: JSON.stringify(body)
    });
    const text = await response.text();

    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }

    return (text ? JSON.parse(text) : undefined) as T;
  }

  /** Creates records, given in their stored form. */
  async seed(
    records: readonly { kind: Kind; id: string; data: unknown }[]
  ): Promise<void> {
    for (let from = 0; from < records.length; from += MAX_OPERATIONS) {
      const operations = records
        .slice(from, from + MAX_OPERATIONS)
        .map(record => ({ ...record, opId: randomUUID(), baseRev: 0 }));
      const { results } = await this.call<SyncResponse>('POST', '/sync', {
        format: RECORD_FORMAT,
        epoch: null,
        cursor: 0,
        operations
      });
      const refused = results.find(({ outcome }) => outcome !== 'applied');

      if (refused) {
        throw new Error(`A record was not seeded: ${JSON.stringify(refused)}`);
      }
    }
  }

  /** Opens a screen, such as `sessions/new`, on a device that has just signed in. */
  async open(page: Page, screen = 'home'): Promise<void> {
    const signIn = [
      `sign-in.${derivedId(this.url)}`,
      JSON.stringify(await this.grant('/auth/login'))
    ] as const;

    await page.goto(`${this.url}/health`);
    await page.evaluate(
      ([name, value]) => localStorage.setItem(name, value),
      signIn
    );
    await page.goto(`${this.url}/app/${screen}`);
  }

  private grant(path: string): Promise<Grant> {
    return this.call('POST', path, {
      email: this.email,
      password: this.password
    });
  }
}
