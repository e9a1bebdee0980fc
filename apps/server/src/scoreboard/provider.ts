import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import type { Shot } from '@shooting/domain/sessions/shot';
import type {
  Credentials,
  LinkProblem
} from '@shooting/sync/protocol/scoreboard';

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
  /** Differs whenever the list shows that the exercise has changed. */
  version: string;
}

export interface ExercisePage {
  /** Newest first. */
  exercises: Exercise[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface Reader {
  accessToken: string;
  /** For times that the provider gives without a zone. */
  timeZone: string;
}

/** A scoreboard's cloud service. Every failure is a ProviderError. */
export interface ScoreboardProvider {
  /** Part of every imported session's id, so it can never change. */
  readonly id: string;
  readonly name: string;
  signIn(
    credentials: Credentials
  ): Promise<{ externalUserId: string; tokens: ProviderTokens }>;
  refresh(refreshToken: string): Promise<ProviderTokens>;
  listExercises(reader: Reader, offset: number): Promise<ExercisePage>;
  /** In firing order, so that a growing exercise only gains shots at the end. */
  fetchShots(reader: Reader, exercise: Exercise): Promise<Shot[]>;
}
