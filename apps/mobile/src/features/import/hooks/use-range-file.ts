import { toCardKey } from '@shooting/domain/import/card';
import type { RangeCard } from '@shooting/domain/range-file/range-cards';
import { toCardAddress } from '@shooting/domain/range-file/to-cards';
import { useState } from 'react';
import { refusalText } from '@/features/import/range-file-words.utils';
import { pickRangeFile } from '@/features/import/range-file.service';
import { useAttempt } from '@/lib/actions';
import { useSlicedWork } from '@/lib/use-sliced-work';
import { useUserSettings } from '@/store/settings';
import { useSessionSummaries } from '@/store/use-records';

export interface ListedCard {
  card: RangeCard;
  day: string;
  isYours: boolean;
  isImported: boolean;
}

/** The chosen file's cards, with those of the remembered start number first. */
export function useRangeFile() {
  const { startNumber } = useUserSettings();
  const imported = new Set(
    useSessionSummaries().flatMap(({ cards = [] }) => cards.map(toCardKey))
  );
  const { run, busy } = useAttempt();
  const { progress, track, cancel } = useSlicedWork();
  const [file, setFile] = useState<Awaited<ReturnType<typeof pickRangeFile>>>();
  const [refusal, setRefusal] = useState<string>();
  const [query, setQuery] = useState('');
  const typed = query.trim();

  const choose = () =>
    run(() =>
      track(pickRangeFile).then(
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

  const found = (file?.cards ?? [])
    .filter(
      ({ card }) =>
        String(card.startNumber).startsWith(typed) ||
        String(card.lane) === typed
    )
    .map(({ card, day }): ListedCard => ({
      card,
      day,
      isYours: card.startNumber === startNumber,
      isImported: card.parts.every(part =>
        imported.has(toCardKey(toCardAddress(part)))
      )
    }));

  const cards = [
    ...found.filter(each => each.isYours),
    ...found.filter(each => !each.isYours)
  ];

  return {
    file,
    cards,
    refusal,
    query,
    setQuery,
    choose,
    busy,
    progress,
    cancel
  };
}
