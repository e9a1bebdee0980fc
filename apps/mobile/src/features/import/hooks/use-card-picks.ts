import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { addDays } from '@shooting/domain/dates/calendar';
import { lastUsedGear } from '@shooting/domain/gear/last-used-gear';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { suitsCard } from '@shooting/files/cards/card-course';
import { getCardDay } from '@shooting/files/cards/to-cards';
import type { CardPick } from '@shooting/files/import/add-cards';
import { joinsByDefault } from '@shooting/files/import/other-half';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useSuggestedGear } from '@/features/gear';
import type { ListedCard } from '@/features/import/import.types';
import { useToday } from '@/lib/use-today';
import { useCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

/** What the user has changed of a card's details. */
interface CardEdits {
  disciplineCode?: string;
  day?: PlainDate;
  gear?: SessionGear;
  isMatch?: boolean;
  joinsOtherHalf?: boolean;
}

export type CardPicks = ReturnType<typeof useCardPicks>;
export type PickedCard = CardPicks['picked'][number];

/** Cards that their files describe alike, so that one answer serves for all. */
function describeCourse({ source, card }: ListedCard): string {
  return [source, card.exerciseName, card.faces, card.disciplineCode].join();
}

/** One card, or a card a file that all name the same shooter or nobody. */
function areAllOnePersons(cards: readonly ListedCard[]): boolean {
  return (
    cards.every(({ fileCards }) => fileCards.length === 1) &&
    new Set(
      cards.map(({ card }) => card.shooter ?? (card.startNumber || card.lane))
    ).size <= 1
  );
}

export function useCardPicks(cards: readonly ListedCard[]) {
  const store = useUserStore();
  const catalogue = useCatalogue();
  const today = useToday();
  const suggestGear = useSuggestedGear();
  const { exerciseDisciplines } = useUserSettings();
  const needsPicking = !areAllOnePersons(cards);
  const [keys, setKeys] = useState(() =>
    cards
      .filter(
        ({ isYours, presence }) =>
          cards.length === 1 ||
          ((isYours || !needsPicking) && presence !== 'deleted')
      )
      .map(({ key }) => key)
  );
  const [edits, setEdits] = useState<Partial<Record<string, CardEdits>>>({});
  const [answers, setAnswers] = useState<Partial<Record<string, string>>>({});
  const pickedKeys = new Set(keys);

  const picked = cards
    .filter(({ key }) => pickedKeys.has(key))
    .map(listed => {
      const { card, stored, key } = listed;
      const edited = edits[key];
      const discipline = [
        stored?.disciplineCode,
        edited?.disciplineCode,
        answers[describeCourse(listed)],
        card.exerciseName && exerciseDisciplines[card.exerciseName],
        card.disciplineCode
      ]
        .map(code => catalogue.find(code))
        .find(
          each =>
            each &&
            (each.code === stored?.disciplineCode || suitsCard(each, card))
        );

      return {
        ...listed,
        discipline,
        day: stored?.day ?? edited?.day ?? getCardDay(card),
        gear: edited?.gear,
        isMatch: edited?.isMatch ?? card.isFinal ?? false,
        joinsOtherHalf: edited?.joinsOtherHalf ?? joinsByDefault(listed)
      };
    });

  /** History keeps the gear and price of its time, and a recent card gets today's. */
  function findGear({
    gear,
    discipline,
    day = today
  }: (typeof picked)[number]): SessionGear {
    const session = { disciplineCode: discipline?.code ?? null, day };

    return (
      gear ??
      (day < addDays(today, -7)
        ? lastUsedGear(store.summaries.all(), session)
        : suggestGear(session))
    );
  }

  return {
    needsPicking:
      needsPicking ||
      (cards.length > 1 &&
        cards.some(({ presence }) => presence === 'deleted')),
    /** Each file has a card with the user's last name or number, so the review can come first. */
    isRecognised: cards.every(({ fileCards }) =>
      picked.some(each => each.fileCards === fileCards)
    ),
    picked,
    pickedKeys,
    findGear,
    toggle: (key: string) => setKeys(xor(keys, [key])),
    pickOnly: setKeys,
    edit({ key }: ListedCard, change: CardEdits) {
      setEdits({ ...edits, [key]: { ...edits[key], ...change } });
    },
    /** The first answer also serves the other cards like it that have no discipline. */
    chooseDiscipline(listed: (typeof picked)[number], disciplineCode: string) {
      setEdits({
        ...edits,
        [listed.key]: { ...edits[listed.key], disciplineCode }
      });

      if (!listed.discipline) {
        setAnswers({ ...answers, [describeCourse(listed)]: disciplineCode });
      }
    },
    toPick(each: (typeof picked)[number]): CardPick | [] {
      const { discipline, day, isMatch } = each;

      return discipline && day
        ? {
            ...each,
            discipline,
            day,
            annotations: { ...findGear(each), isMatch: isMatch || undefined }
          }
        : [];
    }
  };
}
