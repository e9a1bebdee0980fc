import type { SeededRandom } from '@shooting/testing/sample/seeded-random';
import type { Server } from '@shooting/sync/client/http';
import type {
  SyncRequest,
  SyncResponse
} from '@shooting/sync/protocol/messages';
import type { Sabotage } from './sabotage';

export const FAULT_CHANCE = 0.12;

interface NetworkOptions {
  server: Server;
  random: SeededRandom;
  sabotage: Sabotage;
  onAnswer: (request: SyncRequest, response: SyncResponse) => void;
  /** What else happens while an answer is on its way. */
  meanwhile: () => Promise<unknown>;
}

/** Loses requests and answers, and delivers some requests a second time, late. */
export class FuzzNetwork implements Server {
  readonly url = '';
  isCalm = false;
  private readonly duplicates: (() => Promise<unknown>)[] = [];

  constructor(private readonly options: NetworkOptions) {}

  readonly fetch: Server['fetch'] = async (url, init) => {
    const { server, random, sabotage, onAnswer, meanwhile } = this.options;
    const request: SyncRequest | undefined = url.endsWith('/sync')
      ? JSON.parse(init.body ?? '')
      : undefined;

    if (request) {
      sabotage.request?.(request, random);
    }

    const deliver = () =>
      server.fetch(
        url,
        request ? { ...init, body: JSON.stringify(request) } : init
      );

    if (this.isFault()) {
      this.duplicates.push(deliver);
    }

    if (this.isFault()) {
      throw new Error('The request was lost.');
    }

    const answer = await deliver();
    const body = JSON.parse(await answer.text());

    if (request && answer.status === 200) {
      onAnswer(request, body);
      sabotage.response?.(body);
    }

    if (this.isFault()) {
      await meanwhile();
    }

    if (this.isFault()) {
      throw new Error('The answer was lost.');
    }

    return { ...answer, text: async () => JSON.stringify(body) };
  };

  async deliverDuplicate(): Promise<void> {
    await this.duplicates.shift()?.();
  }

  dropDuplicates(): void {
    this.duplicates.length = 0;
  }

  private isFault(): boolean {
    return !this.isCalm && this.options.random.chance(FAULT_CHANCE);
  }
}
