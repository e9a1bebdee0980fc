export type InspectOptions = Partial<
  Record<'year' | 'zone' | 'face' | 'locale' | 'discipline', string>
> & { shots?: boolean };

/** Gives what to print for one file, or throws an error whose message names the cause. */
export type Inspector = (
  path: string,
  options: InspectOptions,
  /** Reports a bad part of a file whose other parts are printed. */
  complain?: (message: string) => void
) => Promise<unknown>;
