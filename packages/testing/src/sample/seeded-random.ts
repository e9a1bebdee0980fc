export interface SeededRandom {
  /** From 0 up to, but not including, 1. */
  next: () => number;
  /** Both ends included. */
  int: (min: number, max: number) => number;
  chance: (probability: number) => boolean;
  /** Mean 0, standard deviation 1. */
  normal: () => number;
  /** Shaped like a UUID. */
  id: () => string;
}

/** The same seed gives the same numbers on every engine. For sample data, never for secrets. */
export function seededRandom(seed: number): SeededRandom {
  let state = seed | 0;

  // A counter, scrambled by MurmurHash3's finaliser.
  const bits = () => {
    state = (state + 0x9e3779b9) | 0;

    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);

    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);

    return (mixed ^ (mixed >>> 16)) >>> 0;
  };
  const next = () => bits() / 2 ** 32;
  const hex = (digits: number) =>
    bits().toString(16).padStart(8, '0').slice(0, digits);

  return {
    next,
    int: (min, max) => min + Math.floor(next() * (max - min + 1)),
    chance: probability => next() < probability,
    normal: () =>
      Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(8)}${hex(4)}`
  };
}
