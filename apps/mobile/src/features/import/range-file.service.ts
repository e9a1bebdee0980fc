import { likelyDay } from '@shooting/domain/range-file/card-day';
import { readCardsInSteps } from '@shooting/domain/range-file/range-cards';
import { assertReadable } from '@shooting/domain/range-file/read-rows';
import { mapInSteps } from '@shooting/domain/steps';
import { runInSlices, type SliceOptions } from '@/lib/run-in-slices';
import { deviceToday } from '@/lib/use-today';
import { withPickedFile } from '@/platform/file-picker';

const PIECE_BYTES = 16_384;

/** A phone decodes text in JavaScript, so a large file is decoded as it is read. */
function* textOf(bytes: Uint8Array): Generator<string> {
  const decoder = new TextDecoder();

  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    yield decoder.decode(bytes.subarray(at, at + PIECE_BYTES), {
      stream: at + PIECE_BYTES < bytes.length
    });
  }
}

function* readDatedCards(name: string, bytes: Uint8Array) {
  const today = deviceToday();
  const file = { name, size: bytes.length, pieces: textOf(bytes) };
  const cards = yield* mapInSteps(
    yield* readCardsInSteps(file),
    [1, 1],
    card => ({
      card,
      day: likelyDay(card.msIntoYear, name, today)
    })
  );

  return { name, cards };
}

/** Nothing when no file was chosen or the reading was cancelled. */
export function pickRangeFile(slicing: SliceOptions<number>) {
  return withPickedFile(async ({ name, bytes, readBytes }) => {
    assertReadable(name, bytes);

    return runInSlices(readDatedCards(name, await readBytes()), slicing);
  });
}
