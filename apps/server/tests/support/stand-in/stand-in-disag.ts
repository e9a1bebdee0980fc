import {
  accountWithToken,
  PASSWORD,
  StandInAccount,
  tokenFor
} from './accounts';
import { listExerciseShots, type StandInExercise } from './exercises';
import {
  json,
  listenOnLoopback,
  type Answer,
  type Reply,
  type Request
} from './http';

export interface StandInDisag {
  url: string;
  /** An exercise's `name` is its `discipline_id`, such as `300_4`. */
  addAccount(email?: string): StandInAccount;
  pageSize: number;
  isOldestFirst: boolean;
  /** What it returns takes the answer's place. */
  fault: ((request: Request) => Answer | undefined) | undefined;
  /** The method and path of every request so far. */
  requests: string[];
  close(): Promise<void>;
}

function toResult(exercise: StandInExercise) {
  return {
    id: exercise.id,
    discipline_id: exercise.name,
    created_at: new Date(exercise.startAt).toISOString().replace('Z', '000Z'),
    data: exercise.brokenReply?.body ?? {
      results: listExerciseShots(exercise).map(
        ({ xMm = 0, yMm = 0, value }) => ({
          x: Math.round(xMm * 100),
          y: Math.round(yMm * 100),
          value: Math.round(value * 10)
        })
      )
    }
  };
}

/** An HTTP server on loopback that answers as DISAG's ShotsApp service is reported to. */
export async function startStandInDisag(): Promise<StandInDisag> {
  const accounts = new Map<string, StandInAccount>();

  async function signIn({ body, headers }: Request): Promise<Reply> {
    const type = headers['content-type'] ?? '';
    const form =
      type.startsWith('multipart/') &&
      (await new Response(body, {
        headers: { 'content-type': type }
      }).formData());
    const account =
      form && accounts.get((form.get('email') as string).toLowerCase());

    return account &&
      account.password === form.get('password') &&
      form.has('device_name')
      ? { status: 200, body: `7|${tokenFor(account, account.refreshToken)}` }
      : json(422, { message: 'The provided credentials are incorrect.' });
  }

  function list(account: StandInAccount, page: number): Reply {
    const { pageSize, isOldestFirst, url } = standIn;
    const all = [...account.exercises].sort(
      (a, b) => (b.startAt - a.startAt) * (isOldestFirst ? -1 : 1)
    );

    return json(200, {
      data: all.slice((page - 1) * pageSize, page * pageSize).map(toResult),
      links: {
        next:
          all.length > page * pageSize
            ? `${url}/api/results?page=${page + 1}`
            : null
      }
    });
  }

  const server = await listenOnLoopback(async (request): Promise<Answer> => {
    const { method, url, headers } = request;
    const route = `${method} ${url.pathname}`;
    const account = accountWithToken(
      accounts,
      'refreshToken',
      headers.authorization?.replace('Bearer 7|', '') ?? ''
    );

    standIn.requests.push(route);

    const fault = standIn.fault?.(request);

    if (fault ?? route === 'POST /api/token') {
      return fault ?? signIn(request);
    }

    if (!account) {
      return json(401, { message: 'Unauthenticated.' });
    }

    return route === 'GET /api/results'
      ? list(account, Number(url.searchParams.get('page') ?? 1))
      : json(route === 'GET /api/user/profile' ? 200 : 404, {});
  });
  const standIn: StandInDisag = {
    ...server,
    addAccount(email = `shooter-${accounts.size}@example.com`) {
      const account = new StandInAccount(email, PASSWORD);

      accounts.set(email, account);

      return account;
    },
    pageSize: 15,
    isOldestFirst: false,
    fault: undefined,
    requests: []
  };

  return standIn;
}
