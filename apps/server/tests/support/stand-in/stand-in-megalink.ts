import type { ServerResponse } from 'node:http';
import { json, listenOnLoopback, type Answer, type Request } from './http';
import { StandInRange } from './megalink-range';

const KEEP_ALIVE_MS = 30_000;

export interface StandInMegalink {
  url: string;
  /** A sending range with no lanes, in a club of its own. */
  addRange(): StandInRange;
  /** What it returns takes the answer's place. Open streams go on until they are dropped. */
  fault: ((request: Request) => Answer | undefined) | undefined;
  /** The path of every request so far. */
  requests: string[];
  streams: Set<ServerResponse>;
  dropStreams(): void;
  close(): Promise<void>;
}

/** An HTTP server on loopback that answers as Megalink Live is reported to. */
export async function startStandInMegalink(): Promise<StandInMegalink> {
  const ranges: StandInRange[] = [];
  const streams = new Set<ServerResponse>();

  function stream(range: StandInRange | null, response: ServerResponse): void {
    const send = (event: string, data: unknown) =>
      response.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    const timer = setInterval(() => send('keep-alive', null), KEEP_ALIVE_MS);

    send('put', { path: '/', data: range });
    streams.add(response);
    range?.listeners.add(send);
    response.on('close', () => {
      clearInterval(timer);
      streams.delete(response);
      range?.listeners.delete(send);
    });
  }

  function answer({ url: { pathname }, headers }: Request): Answer {
    if (pathname === '/hosts_active.json') {
      const sending = ranges.filter(({ isSending }) => isSending);

      return json(
        200,
        sending.length === 0
          ? null
          : Object.fromEntries(
              sending.map(({ club, range, names }) => [
                club,
                { [range]: names }
              ])
            )
      );
    }

    const found =
      ranges.find(
        ({ club, range }) => pathname === `/data/${club}/${range}.json`
      ) ?? null;

    return headers.accept === 'text/event-stream'
      ? {
          status: 200,
          headers: { 'content-type': 'text/event-stream' },
          stream: response => stream(found, response)
        }
      : json(200, found);
  }

  const server = await listenOnLoopback(async (request): Promise<Answer> => {
    standIn.requests.push(request.url.pathname);

    return standIn.fault?.(request) ?? answer(request);
  });
  const standIn: StandInMegalink = {
    ...server,
    addRange() {
      const range = new StandInRange(`club-${ranges.length + 1}`, 'airgun');

      ranges.push(range);

      return range;
    },
    fault: undefined,
    requests: [],
    streams,
    dropStreams: () => streams.forEach(response => response.destroy())
  };

  return standIn;
}
