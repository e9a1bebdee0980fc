import { runInSlices } from '@/lib/run-in-slices';

/** Joins the parts of a long text into a chunk for each slice of time. */
export async function writeInChunks(
  parts: Iterable<string>,
  write: (chunk: string) => void,
  signal?: AbortSignal
): Promise<void> {
  const pending: string[] = [];
  const flush = () => write(pending.splice(0).join(''));

  function* collect() {
    for (const part of parts) {
      yield pending.push(part);
    }

    flush();
  }

  await runInSlices(collect(), { signal, onProgress: flush });
}
