import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { fullMatchShots } from '@shooting/domain/disciplines/disciplines';
import { EXERCISE_NAMES, type StandInExercise } from './exercises';

export const PASSWORD = 'stand-in-password';

const HOUR_MS = 3_600_000;

export class StandInAccount {
  readonly userId = randomUUID();
  /** Not rotated, as at SIUS. */
  refreshToken = `refresh-${randomUUID()}`;
  accessToken = `access-${randomUUID()}`;
  exercises: StandInExercise[] = [];
  /** What the sign-in asks for after the right password. */
  challenge:
    | 'captcha'
    | 'second-factor'
    | 'consent'
    | 'locked'
    | 'expired-password'
    | undefined;
  private shotSoFar = 0;

  constructor(
    readonly email: string,
    readonly password: string
  ) {}

  /** By default a full Air Pistol match with five sighters that began an hour ago. */
  shoot(exercise: Partial<StandInExercise> = {}): StandInExercise {
    const { disciplineCode = '10m-air-pistol' } = exercise;
    const added = {
      id: randomUUID(),
      name: EXERCISE_NAMES[disciplineCode] ?? 'Training',
      disciplineCode,
      startAt: Date.now() - HOUR_MS,
      sighters: 5,
      shots: fullMatchShots(BUILT_IN[disciplineCode]),
      spread: 1,
      seed: ++this.shotSoFar,
      ...exercise
    };

    this.exercises.push(added);

    return added;
  }

  /** One match a day, ending yesterday. */
  shootDaily(
    days: number,
    exercise: Partial<StandInExercise> = {}
  ): StandInExercise[] {
    return Array.from({ length: days }, (_, day) =>
      this.shoot({ startAt: Date.now() - (days - day) * DAY_MS, ...exercise })
    );
  }

  expireAccessToken(): void {
    this.accessToken = `access-${randomUUID()}`;
  }

  revokeTokens(): void {
    this.expireAccessToken();
    this.refreshToken = `refresh-${randomUUID()}`;
  }
}

/** Tokens name their account, so that ten thousand accounts need no search. */
export function tokenFor(account: StandInAccount, secret: string): string {
  return `${Buffer.from(account.email).toString('base64url')}.${secret}`;
}

export function accountWithToken(
  accounts: ReadonlyMap<string, StandInAccount>,
  kind: 'accessToken' | 'refreshToken',
  token: string
): StandInAccount | undefined {
  const [name = '', secret] = token.split('.');
  const account = accounts.get(Buffer.from(name, 'base64url').toString());

  return account?.[kind] === secret ? account : undefined;
}
