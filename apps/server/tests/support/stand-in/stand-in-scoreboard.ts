import { setTimeout as sleep } from 'node:timers/promises';
import { PASSWORD, StandInAccount } from './accounts';
import {
  listenOnLoopback,
  page,
  redirect,
  type Answer,
  type Reply,
  type Request
} from './http';
import {
  CLIENT_ID,
  createSignInService,
  REDIRECT_URI
} from './sign-in-service';
import { answerTrainingRequest } from './training-service';

type RequestKind = 'sign-in' | 'token' | 'list' | 'shots';

/** Sees every request before it is answered. What it returns takes the answer's place. */
type Fault = (kind: RequestKind) => Answer | undefined;

export interface StandInScoreboard {
  /** The server settings that point the SIUS adapter here. */
  env: Record<
    `SIUS_${'CLIENT_ID' | 'REDIRECT_URI' | 'AUTH_URL' | 'API_URL'}`,
    string
  >;
  /** A page with a button that shoots a new session on `account`. */
  controlUrl: string;
  /** Starts with two Air Pistol matches, shot yesterday and the day before. */
  account: StandInAccount;
  /** An account with no exercises. */
  addAccount(email?: string): StandInAccount;
  /** Asked of the client once it is set. */
  clientSecret?: string;
  latencyMs: number;
  /** No answer leaves until this settles. */
  hold?: Promise<unknown>;
  fault: Fault | undefined;
  /** Every request so far. Empty it to count afresh. */
  requests: RequestKind[];
  close(): Promise<void>;
}

function kindOf({ url: { pathname } }: Request): RequestKind {
  if (pathname.startsWith('/api/')) {
    return pathname.endsWith('/shots') ? 'shots' : 'list';
  }

  return pathname === '/oauth2/token' ? 'token' : 'sign-in';
}

function control(account: StandInAccount, { method }: Request): Reply {
  if (method === 'POST') {
    // Each match is tighter than the last, and the first beats the sample shooter's record.
    account.shoot({ spread: 0.6 * 0.92 ** account.exercises.length });

    return redirect('/');
  }

  return page(`<h1>Stand-in scoreboard</h1>
    <p>Link it as ${account.email} with the password ${account.password}.
    It holds ${account.exercises.length} sessions.</p>
    <form method="POST"><button>Shoot a new session</button></form>`);
}

/** Two HTTP servers on loopback that answer as SIUS Shooting Sports Cloud is reported to. */
export async function startStandInScoreboard(): Promise<StandInScoreboard> {
  const accounts = new Map<string, StandInAccount>();
  const addAccount = (email = `shooter-${accounts.size}@example.com`) => {
    const added = new StandInAccount(email, PASSWORD);

    accounts.set(email, added);

    return added;
  };
  const account = addAccount('shooter@example.com');
  const serve = (service: (request: Request) => Reply) =>
    listenOnLoopback(async request => {
      if (request.url.pathname === '/') {
        return control(account, request);
      }

      const kind = kindOf(request);

      standIn.requests.push(kind);

      const reply = standIn.fault?.(kind) ?? service(request);

      await Promise.all([standIn.hold, sleep(standIn.latencyMs)]);

      return reply;
    });
  const auth = await serve(
    createSignInService(
      accounts,
      (): string | undefined => standIn.clientSecret
    )
  );
  const api = await serve(request => answerTrainingRequest(accounts, request));
  const standIn: StandInScoreboard = {
    env: {
      SIUS_CLIENT_ID: CLIENT_ID,
      SIUS_REDIRECT_URI: REDIRECT_URI,
      SIUS_AUTH_URL: auth.url,
      SIUS_API_URL: api.url
    },
    controlUrl: `${api.url}/`,
    account,
    addAccount,
    latencyMs: 0,
    fault: undefined,
    requests: [],
    async close() {
      await Promise.all([auth.close(), api.close()]);
    }
  };

  account.shootDaily(2);

  return standIn;
}
