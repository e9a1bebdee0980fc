import type { SeededRandom } from '@shooting/testing/sample/seeded-random';
import type {
  SyncRequest,
  SyncResponse
} from '@shooting/sync/protocol/messages';
import type { Entry } from '@shooting/sync/store/key-value-store';

/** Takes one rule of the protocol out, to show that the fuzzer notices. */
export interface Sabotage {
  request?: (request: SyncRequest, random: SeededRandom) => void;
  response?: (response: SyncResponse) => void;
  writes?: (entries: readonly Entry[]) => readonly Entry[];
}

interface MissingRule {
  name: string;
  sabotage: Sabotage;
  symptom: RegExp;
  /** One that shows the symptom, to save the search. If it no longer does, later seeds are tried. */
  firstSeed: number;
}

export const WITHOUT_A_RULE: MissingRule[] = [
  {
    name: 'an operation is sent again under a new id',
    sabotage: {
      request: ({ operations }, random) =>
        operations.forEach(operation => (operation.opId = random.id()))
    },
    symptom: /conflict was false/,
    firstSeed: 213
  },
  {
    name: 'a newer row gives no conflict',
    sabotage: {
      request: ({ operations }) =>
        operations
          .filter(({ isRecovery }) => !isRecovery)
          .forEach(operation => (operation.baseRev = 1e9))
    },
    symptom: /version was lost|conflict was false/,
    firstSeed: 3
  },
  {
    name: 'nothing is uploaded again after a restore',
    sabotage: {
      response: response =>
        void (response.floor !== undefined && (response.floor = 1e9))
    },
    symptom: /was lost|did not converge/,
    firstSeed: 12
  },
  {
    name: 'a version brought back after a restore does not name its edits',
    sabotage: {
      request: ({ operations }) =>
        operations.forEach(operation => delete operation.editIds)
    },
    symptom: /conflict was false/,
    firstSeed: 52
  },
  {
    name: 'the cursor is written first',
    sabotage: {
      writes: entries =>
        [...entries].sort(
          ([a], [b]) => Number(b === 'position') - Number(a === 'position')
        )
    },
    symptom: /did not converge/,
    firstSeed: 3
  }
];
