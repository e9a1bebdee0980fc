export interface Feature {
  /** A fractional index into the profile. */
  at: number;
  strength: number;
}

/** How far each sample stands out from both sides as a light (1) or dark (-1) line. */
export function lineResponse(
  profile: Float32Array,
  reach: number,
  polarity: 1 | -1
): Float32Array {
  const response = new Float32Array(profile.length);

  for (let i = reach; i < profile.length - reach; i++) {
    const centre = (profile[i - 1]! + 2 * profile[i]! + profile[i + 1]!) / 4;
    const before = polarity * (centre - profile[i - reach]!);
    const after = polarity * (centre - profile[i + reach]!);
    response[i] = before < after ? before : after;
  }

  return response;
}

/** How much brighter the `reach` samples after each sample are than those before. */
export function stepResponse(
  profile: Float32Array,
  reach: number
): Float32Array {
  const response = new Float32Array(profile.length);

  for (let i = reach; i < profile.length - reach; i++) {
    let rise = 0;

    for (let offset = 1; offset <= reach; offset++) {
      rise += profile[i + offset]! - profile[i - offset]!;
    }

    response[i] = rise / reach;
  }

  return response;
}

/** The highest response, placed between samples. `centreBias` of 1 fades the ends out. */
export function strongestFeature(
  response: Float32Array,
  centreBias: number
): Feature {
  const middle = (response.length - 1) / 2;
  let best = 0;
  let bestScore = 0;

  for (let i = 1; i < response.length - 1; i++) {
    const offCentre = (i - middle) / middle;
    const score = response[i]! * (1 - centreBias * offCentre * offCentre);

    if (score > bestScore) {
      best = i;
      bestScore = score;
    }
  }

  const strength = response[best]!;
  const before = response[best - 1] ?? 0;
  const after = response[best + 1]!;
  const shift = (after - before) / (2 * (2 * strength - before - after));

  return { at: best + (Math.abs(shift) < 1 ? shift : 0), strength };
}
