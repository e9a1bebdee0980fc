import { isSameJson } from '@shooting/domain/json';
import type { SyncRequest, SyncResponse } from '../protocol/messages';

type Send = (request: SyncRequest) => Promise<SyncResponse>;

/**
 * In a long download, asks for a second page while the first is on its way. That page serves only
 * as the answer to the very next request, so it is never older than an upload of this device.
 */
export class ReadAhead {
  private nextCursor: number | undefined;
  private early: { request: SyncRequest; answer: ReturnType<Send> } | undefined;
  /** Once no early request is on its way. */
  ended: Promise<unknown> = Promise.resolve();

  constructor(private readonly sendNow: Send) {}

  readonly send: Send = async request => {
    const { early, nextCursor } = this;
    const answer =
      early && isSameJson(early.request, request)
        ? early.answer
        : this.sendNow(request);

    this.early =
      nextCursor !== undefined && request.operations.length === 0
        ? this.sendEarly({ ...request, cursor: nextCursor })
        : undefined;

    const response = await answer;

    this.nextCursor = response.nextCursor;

    return response;
  };

  private sendEarly(request: SyncRequest) {
    const answer = this.sendNow(request);

    this.ended = Promise.allSettled([this.ended, answer]).then(() => undefined);

    return { request, answer };
  }
}
