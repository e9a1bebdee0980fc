/** Await it before calling Skia. A phone has it built in. */
export function loadSkia(): Promise<void> | void {}
