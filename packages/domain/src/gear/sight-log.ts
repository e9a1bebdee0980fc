import type { Sight } from './gear-records';

export interface Clicks {
  clicksH: number;
  clicksV: number;
}

export interface SightStep {
  entry: Sight;
  /** Clicks from zero once this entry is made. */
  net: Clicks;
}

const ZERO_CLICKS: Clicks = { clicksH: 0, clicksV: 0 };

/** Takes and gives a log that runs oldest first. */
export function listSightSteps(log: readonly Sight[]): SightStep[] {
  let net = ZERO_CLICKS;

  return log.map(entry => {
    net = entry.isZero
      ? ZERO_CLICKS
      : {
          clicksH: net.clicksH + entry.clicksH,
          clicksV: net.clicksV + entry.clicksV
        };

    return { entry, net };
  });
}
