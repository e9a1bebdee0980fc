import type { LinkRequest } from '@shooting/api/scoreboard';
import type { StandInAccount } from '../support/stand-in/accounts';
import { deviceTotal } from '../support/stand-in/exercises';
import type { Answer } from '../support/stand-in/http';
import { getPublishedTotal } from '../support/stand-in/megalink-range';
import type { useRig } from './scoreboard-rig';

type Rig = ReturnType<typeof useRig>;

/** A 40-shot Air Pistol programme at the provider. */
interface Training {
  getTotal(): number;
  growTo(shots: number): void;
  correctFirstShot(value: number): void;
  /** The provider stops listing it as this shooter's. */
  remove(): void;
}

/** One shooter at one provider, in the terms that all providers share. */
export interface Driver {
  request: LinkRequest;
  /** A request that the provider, or our check of it, turns down. */
  wrongRequest: LinkRequest;
  shoot(shots: number, startAt?: number): Training;
  /** Every request gets this answer, until it is called with none. */
  fail(answer?: Answer): void;
  /** The list answers, but no shots come. */
  failShots(isFailing: boolean): void;
}

function driveAccount(
  account: StandInAccount,
  name: string
): Omit<Driver, 'fail'> {
  const { email, password } = account;

  return {
    request: { email, password },
    wrongRequest: { email, password: 'wrong' },
    shoot(shots, startAt = Date.now()) {
      const exercise = account.shoot({ name, shots, sighters: 0, startAt });

      return {
        getTotal: () => deviceTotal(exercise),
        growTo: count => (exercise.shots = count),
        correctFirstShot: value => (exercise.firstValue = value),
        remove: () =>
          account.exercises.splice(account.exercises.indexOf(exercise), 1)
      };
    },
    failShots: isFailing =>
      account.exercises.forEach(
        exercise =>
          (exercise.brokenReply = isFailing
            ? { status: 503, body: 'Busy' }
            : undefined)
      )
  };
}

export const DRIVERS = {
  sius: ({ standIn }: Rig): Driver => ({
    ...driveAccount(standIn.addAccount(), '10m Air Pistol'),
    fail: answer => (standIn.fault = () => answer)
  }),

  disag: ({ disag }: Rig): Driver => ({
    ...driveAccount(disag.addAccount(), '300_4'),
    fail: answer => (disag.fault = () => answer)
  }),

  megalink({ megalink }: Rig): Driver {
    const hall = megalink.addRange();
    const request = { club: hall.club, range: hall.range, name: 'Shooter A' };

    function setFault(fault: typeof megalink.fault): void {
      megalink.fault = fault;

      if (fault) {
        megalink.dropStreams();
      }
    }

    return {
      request,
      wrongRequest: { ...request, club: '../hosts_active' },
      shoot(fired) {
        const lane = hall.cards.size + 1;
        const card = hall.start({
          lane,
          relay: lane,
          name: request.name,
          size: 40,
          sighters: 0,
          fired
        });

        return {
          getTotal: () => getPublishedTotal(card),
          growTo: count => hall.fire(card, count - card.fired),
          correctFirstShot: value =>
            hall.publish(card, {
              shots: card.shots.map((shot, at) =>
                at === 0 ? { ...shot, value, isX: false } : shot
              )
            }),
          remove: () => hall.fire(hall.publish(card, { name: 'Shooter B' }))
        };
      },
      fail: answer => setFault(answer && (() => answer)),
      failShots: isFailing =>
        setFault(
          isFailing
            ? ({ url }) =>
                url.pathname.startsWith('/data') ? { status: 503 } : undefined
            : undefined
        )
    };
  }
};
