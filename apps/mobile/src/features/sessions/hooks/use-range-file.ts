import { likelyDay } from '@shooting/domain/range-file/card-day';
import { importedPartKeys } from '@shooting/domain/range-file/plan-import';
import {
  readRangeFile,
  type RangeCard
} from '@shooting/domain/range-file/range-cards';
import { assertReadable } from '@shooting/domain/range-file/read-rows';
import { useState } from 'react';
import { refusalText } from '@/features/sessions/range-file-words.utils';
import { useAttempt } from '@/lib/actions';
import { deviceToday } from '@/lib/use-today';
import { withPickedFile } from '@/platform/file-picker';
import { useSettings } from '@/store/settings';
import { useSessionSummaries } from '@/store/use-records';

export interface ListedCard {
  card: RangeCard;
  day: string;
  isYours: boolean;
  isImported: boolean;
}

function pickAndRead() {
  return withPickedFile(async ({ name, bytes, readText }) => {
    assertReadable(name, bytes);

    const cards = readRangeFile(name, await readText());

    return { name, cards, today: deviceToday() };
  });
}

/** The chosen file's cards, with those of the remembered start number first. */
export function useRangeFile() {
  const { startNumber } = useSettings();
  const imported = importedPartKeys(useSessionSummaries());
  const { run, busy } = useAttempt();
  const [file, setFile] = useState<Awaited<ReturnType<typeof pickAndRead>>>();
  const [refusal, setRefusal] = useState<string>();
  const [query, setQuery] = useState('');
  const typed = query.trim();

  const choose = () =>
    run(() =>
      pickAndRead().then(
        read => {
          if (read) {
            setFile(read);
            setRefusal(undefined);
            setQuery('');
          }
        },
        error => setRefusal(refusalText(error))
      )
    );

  const cards = file?.cards
    .filter(
      card =>
        String(card.startNumber).startsWith(typed) ||
        String(card.lane) === typed
    )
    .map((card): ListedCard => ({
      card,
      day: likelyDay(card.msIntoYear, file.name, file.today),
      isYours: card.startNumber === startNumber,
      isImported: card.parts.every(({ key }) => imported.has(key))
    }))
    .sort((a, b) => Number(b.isYours) - Number(a.isYours));

  return { file, cards, refusal, query, setQuery, choose, isReading: busy };
}
