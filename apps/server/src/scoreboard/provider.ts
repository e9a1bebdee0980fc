import type {
  Credentials,
  LinkProblem,
  RangeAddress,
  SendingRange
} from '@shooting/api/scoreboard';
import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import type { Shot } from '@shooting/domain/sessions/shot';
import type { LaneCard } from './ranges/lane-card';

/** The message never holds a provider's reply or a credential, so it is safe to log. */
export class ProviderError extends Error {
  override name = 'ProviderError';

  constructor(
    readonly problem: LinkProblem,
    message: string,
    /** Set when the provider asks every caller to slow down. */
    readonly retryAfterMs = 0
  ) {
    super(message);
  }
}

export interface ProviderTokens {
  refreshToken: string;
  accessToken: string;
  accessSeconds: number;
}

/** One line of the provider's list. It waits in the database until its shots are fetched, so it is plain JSON. */
export interface Exercise {
  externalId: string;
  name: string;
  /** Null when the name does not settle it. */
  disciplineCode: DisciplineCode | null;
  /** Milliseconds since 1970, as exact as the list tells it. */
  startedAt: number | null;
  scoredShots: number | null;
  comment: string;
  /** Where the provider knows that no more shots will come. */
  isEnded?: boolean;
  /** Differs whenever the list shows that the exercise has changed. */
  version: string;
}

export interface ExercisePage {
  /** Newest first. */
  exercises: Exercise[];
  /** Null on the last page. */
  nextOffset: number | null;
  /** The list goes on, but the rest cannot be read. */
  isCutOff?: boolean;
}

/** The same object serves a whole turn of a sync, unless its token is renewed. */
export interface Reader {
  accessToken: string;
  /** For times that the provider gives without a zone. */
  timeZone: string;
}

/** A service that keeps each shooter's results behind a password. */
export interface AccountProvider {
  readonly kind: 'account';
  signIn(
    credentials: Credentials
  ): Promise<{ externalUserId: string; tokens: ProviderTokens }>;
  /** Fails with `refused` only on proof that the token has ended. */
  refresh(refreshToken: string): Promise<ProviderTokens>;
  /** With `since`, exercises before that time are not needed. */
  listExercises(
    reader: Reader,
    offset: number,
    since?: number
  ): Promise<ExercisePage>;
  /** In firing order, so that a growing exercise only gains shots at the end. */
  fetchShots(reader: Reader, exercise: Exercise): Promise<Shot[]>;
}

export interface RangeSight {
  lanes: LaneCard[];
  /** By `performance.now()`, when the request left. Missing where changes are pushed. */
  polledAt?: number;
}

/** A public display of the card that each lane is shooting now. */
export interface RangeProvider {
  readonly kind: 'range';
  listRanges(): Promise<SendingRange[]>;
  readLanes(address: RangeAddress): Promise<LaneCard[]>;
  /** Gives every lane at once, then again with each change or sign of life. It ends only by failing. */
  watchLanes(
    address: RangeAddress,
    signal: AbortSignal
  ): AsyncIterable<RangeSight>;
}

/** Every failure is a ProviderError. */
export type ScoreboardProvider = AccountProvider | RangeProvider;

/** For `catch`: gives a provider's failure as a value, and throws any other on. */
export function keepProviderError(error: unknown): ProviderError {
  if (error instanceof ProviderError) {
    return error;
  }

  throw error;
}
