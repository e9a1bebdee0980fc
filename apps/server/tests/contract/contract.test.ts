// As in the server's own process.
import 'zod/compile';
import { createFakeServer } from '@shooting/testing/fake/fake-server';
import { after, before, describe } from 'node:test';
import { backUp } from '../../src/backup/back-up';
import { restoreBackup } from '../../src/backup/restore';
import type { RunningServer } from '../../src/server';
import { ENGINES, startTestServer } from '../support/test-server';
import { accountContract } from './account.contract';
import { gearContract } from './gear.contract';
import { recordContract } from './records.contract';
import { sessionContract } from './sessions.contract';
import type { Subject } from './subject';
import { syncContract } from './sync.contract';

let clock = Date.UTC(2026, 5, 1);

const now = () => clock;
const advanceClock = (ms: number) => (clock += ms);

function contract(subject: Subject): void {
  describe('accounts', () => accountContract(subject));
  describe('gear', () => gearContract(subject));
  describe('records', () => recordContract(subject));
  describe('sessions', () => sessionContract(subject));
  describe('sync', () => syncContract(subject));
}

describe('the fake', () => {
  const fake = createFakeServer(now);

  contract({ target: fake, advanceClock, backUp: async () => fake.backUp() });
});

for (const [engine, options] of ENGINES) {
  describe(`the server on ${engine}`, options, () => {
    const target = { url: '' };
    let server: RunningServer;

    before(async () => {
      server = await startTestServer(engine, { now });
      target.url = server.url;
    });
    after(() => server.close());

    contract({
      target,
      advanceClock,
      async backUp() {
        const lines: string[] = [];

        await backUp(server.context.db, async line => void lines.push(line));

        return () => restoreBackup(server.context, lines);
      }
    });
  });
}
