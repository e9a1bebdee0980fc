import { DAY_MS } from './plain-date';

const HOUR_MS = 3_600_000;

function listPadded(length: number, digits: number): string[] {
  return Array.from({ length }, (_, value) =>
    String(value).padStart(digits, '0')
  );
}

/** Writes instants in UTC from tables, since a `Date` for each shot is slow on Hermes. */
export function createInstantFormatter() {
  const sixty = listPadded(60, 2);
  const milliseconds = listPadded(1000, 3).map(text => `.${text}Z`);
  const secondsOfHour = sixty.flatMap(minute =>
    sixty.map(second => `:${minute}:${second}`)
  );
  let hourStart = Infinity;
  let hourText = '';

  return {
    /** HH:mm:ss. */
    formatTime: (instantMs: number): string => {
      const second =
        ((instantMs - Math.floor(instantMs / DAY_MS) * DAY_MS) / 1000) | 0;

      return `${sixty[(second / 3600) | 0]}${secondsOfHour[second % 3600]}`;
    },
    /** The text of `toISOString`. */
    formatIso: (instantMs: number): string => {
      if (instantMs < hourStart || instantMs >= hourStart + HOUR_MS) {
        hourStart = Math.floor(instantMs / HOUR_MS) * HOUR_MS;
        hourText = new Date(hourStart).toISOString().slice(0, -11);
      }

      const ms = instantMs - hourStart;
      const second = (ms / 1000) | 0;

      return `${hourText}${secondsOfHour[second]}${milliseconds[ms - second * 1000]}`;
    }
  };
}
