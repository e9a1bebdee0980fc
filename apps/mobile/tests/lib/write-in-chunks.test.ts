import { writeInChunks } from '@/lib/write-in-chunks';

/** Each part takes longer than a slice. */
function* slowParts(): Generator<string> {
  for (const part of 'abcd') {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    yield part;
  }
}

afterEach(() => jest.restoreAllMocks());

test('a long text arrives whole and in order, a slice at a time', async () => {
  const chunks: string[] = [];

  await writeInChunks(slowParts(), chunk => chunks.push(chunk));

  expect(chunks.filter(Boolean)).toEqual(['a', 'b', 'c', 'd']);
});

test('cancelling stops the writing', async () => {
  const chunks: string[] = [];
  const cancel = new AbortController();

  await writeInChunks(
    slowParts(),
    chunk => {
      chunks.push(chunk);
      cancel.abort();
    },
    cancel.signal
  );

  expect(chunks).toEqual(['a']);
});
