import { listPhaseChanges } from '@shooting/domain/timer/cues';
import { readRun, type TimerRun } from '@shooting/domain/timer/run';
import { describeSeries } from '@/features/timer/timer.utils';
import { i18n } from '@/locales/i18n';
import { notifications } from '@/platform/notifications';

const ID_PREFIX = 'timer/';

let queue = Promise.resolve();

async function cancelAlerts(userId: string): Promise<void> {
  const ids = await notifications.scheduledIds(userId);

  await Promise.all(
    ids
      .filter(id => id.startsWith(ID_PREFIX))
      .map(id => notifications.cancel(userId, id))
  );
}

async function scheduleAlerts(userId: string, run: TimerRun): Promise<void> {
  const t = i18n.getFixedT(null, 'timer');
  const { seriesCount } = readRun(run, Date.now());

  // All at once: the system suspends the app a few seconds after it leaves the screen.
  await Promise.all(
    listPhaseChanges(run, Date.now()).map(({ at, next }, place) =>
      notifications.schedule(
        {
          userId,
          id: ID_PREFIX + place,
          path: 'timer',
          cue: next?.cue ?? 'stop',
          title: t(next ? `alert.${next.phase}` : 'alert.finished'),
          body: describeSeries(
            t,
            next ?? { seriesNo: seriesCount },
            seriesCount
          )
        },
        new Date(at)
      )
    )
  );
}

/** Replaces the timer's notifications with those of `run`, or with none. Calls take effect in order. */
export function setTimerAlerts(userId: string, run?: TimerRun): void {
  queue = queue
    .then(() => cancelAlerts(userId))
    .then(() => run && scheduleAlerts(userId, run))
    .catch(console.warn);
}

/** The timer works without notifications, so a failure here does not stop it. */
export async function askForTimerAlerts(): Promise<void> {
  if (notifications.canSchedule) {
    await notifications.requestPermission().catch(console.warn);
  }
}
