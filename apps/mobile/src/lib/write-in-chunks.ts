const SLICE_MS = 40;

/** Joins the parts of a long text into chunks, letting the screen draw between them. */
export async function writeInChunks(
  parts: Iterable<string>,
  write: (chunk: string) => void
): Promise<void> {
  let chunk = '';
  let sliceEnd = Date.now() + SLICE_MS;

  for (const part of parts) {
    chunk += part;

    if (Date.now() > sliceEnd) {
      write(chunk);
      chunk = '';
      await new Promise(resolve => setTimeout(resolve));
      sliceEnd = Date.now() + SLICE_MS;
    }
  }

  write(chunk);
}
