// As in the server's own process.
import 'zod/compile';
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { RunningServer } from '../../src/server';
import { ENGINES, startTestServer } from '../support/test-server';
import { createFuzzAccount } from './fuzz-account';
import { FuzzRun } from './fuzz-run';
import { WITHOUT_A_RULE, type Sabotage } from './sabotage';

const SEEDS = Number(process.env.FUZZ_SEEDS ?? 40);
const FIRST_SEED = Number(process.env.FUZZ_FIRST_SEED ?? 1);
const SEEDS_TO_NOTICE = 300;

for (const [engine, options] of ENGINES) {
  describe(`the sync fuzzer on ${engine}`, options, () => {
    const clock = { nowMs: Date.parse('2027-01-01T00:00:00Z') };
    let server: RunningServer;

    async function runSeeds(first: number, count: number, sabotage?: Sabotage) {
      for (let seed = first; seed < first + count; seed++) {
        await new FuzzRun(
          seed,
          await createFuzzAccount(server, clock),
          sabotage
        )
          .run()
          .catch((error: Error) => {
            throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
          });
      }
    }

    before(async () => {
      server = await startTestServer(engine, {
        now: () => clock.nowMs
      });
    });
    after(() => server.close());

    test(`${SEEDS} seeds converge with nothing lost and no false conflict`, () =>
      runSeeds(FIRST_SEED, SEEDS));

    for (const { name, sabotage, symptom, firstSeed } of engine === 'embedded'
      ? WITHOUT_A_RULE
      : []) {
      test(`it fails when ${name}`, () =>
        assert.rejects(
          runSeeds(firstSeed, SEEDS_TO_NOTICE, sabotage),
          symptom
        ));
    }
  });
}
