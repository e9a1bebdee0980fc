export type VelocityBand = 'subsonic' | 'transonic' | 'supersonic';

/** At 20 °C. */
const SPEED_OF_SOUND_MS = 343;

/** Within 5% of the speed of sound anywhere from 0 °C (331.3 m/s) to 20 °C. */
const TRANSONIC_MS = { from: 314.7, to: 360.2 };

export function getVelocityBand(velocityMs: number): VelocityBand {
  if (velocityMs < TRANSONIC_MS.from) {
    return 'subsonic';
  }

  return velocityMs > TRANSONIC_MS.to ? 'supersonic' : 'transonic';
}

export function percentOfSoundSpeed(velocityMs: number): number {
  return (velocityMs / SPEED_OF_SOUND_MS) * 100;
}
