type Rgba = readonly [number, number, number, number];

/** From thin to dense. It brightens all the way, so it reads on the black and without colour vision. */
export const HEAT_STOPS: readonly Rgba[] = [
  [150, 30, 110, 140],
  [215, 35, 60, 190],
  [255, 77, 0, 200],
  [255, 170, 20, 200],
  [255, 243, 170, 200]
];

/** Below this density the colour fades out to the bare target. */
const FADE_BELOW = 0.05;
const SHADES = 256;

const RAMP = Array.from({ length: SHADES }, (_, shade) => {
  const density = shade / (SHADES - 1);
  const place = density * (HEAT_STOPS.length - 1);
  const [from = [], to = from] = HEAT_STOPS.slice(Math.floor(place));

  return from.map((low, channel) => {
    const value = low + ((to[channel] ?? low) - low) * (place % 1);

    return channel === 3 ? value * Math.min(1, density / FADE_BELOW) : value;
  });
});

/** One RGBA pixel for each cell. */
export function toHeatPixels(density: readonly number[]): Uint8Array {
  const pixels = new Uint8Array(4 * density.length);

  density.forEach((value, cell) => {
    if (value > 0) {
      pixels.set(RAMP[Math.ceil(value * (SHADES - 1))] ?? [], 4 * cell);
    }
  });

  return pixels;
}
