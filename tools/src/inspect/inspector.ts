export type InspectOptions = Partial<Record<'year' | 'zone' | 'face', string>>;

/** Gives what to print for one file, or throws an error whose message names the cause. */
export type Inspector = (
  path: string,
  options: InspectOptions
) => Promise<unknown>;
