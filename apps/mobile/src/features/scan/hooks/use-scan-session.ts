import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import {
  stageAtShot,
  type DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { faceOfStage, shotsOfCards, type Card } from '@shooting/scan/cards';
import type { ScannedTarget } from '@shooting/scan/scan-picture';
import { useState } from 'react';
import { confirmDiscard } from '@/components/ui/confirm.store';
import { useSuggestedGear } from '@/features/gear';
import {
  readDraft,
  saveScannedSession,
  writeDraft,
  type ScanDraft
} from '@/features/scan/scan.repository';
import { attempt, useAttempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';
import { useCatalogue } from '@/store/catalogue';
import { newId } from '@/store/new-id';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

export type ScanSession = ReturnType<typeof useScanSession>;

interface ShownPhoto {
  place: number;
  straightened: ScannedTarget['straightened'];
}

/** The cards of one session. `place` is the card on show, or the one about to be photographed. */
export function useScanSession() {
  const store = useUserStore();
  const catalogue = useCatalogue();
  const navigation = useAppNavigation();
  const today = useToday();
  const suggestGear = useSuggestedGear();
  const { mainDiscipline, timeZone } = useUserSettings();
  const saving = useAttempt();
  const [draft, setDraft] = useState(() => readDraft(store));
  const [chosenCode, setChosenCode] = useState(
    draft?.disciplineCode ?? mainDiscipline
  );
  const [chosenStage, setChosenStage] = useState<number>();
  const [place, setPlace] = useState(draft ? draft.cards.length - 1 : 0);
  const [isCapturing, setIsCapturing] = useState(!draft);
  const [photo, setPhoto] = useState<ShownPhoto>();

  const discipline = catalogue.find(chosenCode) ?? DEFAULT_DISCIPLINE;
  const cards = draft?.cards ?? [];
  const shots = shotsOfCards(discipline, cards);
  const stageInCourse = stageAtShot(discipline, shots.length);
  const stage = isCapturing
    ? (chosenStage ?? cards[place]?.stage ?? stageInCourse)
    : (cards[place]?.stage ?? 0);

  function keep(next: ScanDraft | undefined) {
    setDraft(next);
    void attempt(() => writeDraft(store, next));
  }

  function change(fields: Partial<ScanDraft>) {
    keep(draft && { ...draft, ...fields });
  }

  function withCard(card: Card): Card[] {
    return [...cards.slice(0, place), card, ...cards.slice(place + 1)];
  }

  function capture(at: number) {
    setPhoto(undefined);
    setPlace(at);
    setIsCapturing(true);
  }

  function show(at: number) {
    setPlace(at);
    setIsCapturing(false);
  }

  return {
    draft,
    discipline,
    stage,
    face: faceOfStage(discipline, stage),
    cards,
    shots,
    place,
    isCapturing,
    straightened: photo?.place === place ? photo.straightened : undefined,
    isSaving: saving.busy,
    show,
    chooseStage: setChosenStage,
    retake: () => capture(place),
    nextCard: () => capture(cards.length),
    backToCards: () => show(Math.min(place, cards.length - 1)),
    setGear: (gear: SessionGear) => change({ gear }),
    markSightsMoved: () => change({ sightedFrom: cards.length }),
    setCard: (card: Card) => change({ cards: withCard(card) }),

    chooseDiscipline(code: DisciplineCode) {
      setChosenCode(code);
      setChosenStage(undefined);
    },

    accept({ hits, holeDiameterMm, straightened }: ScannedTarget) {
      keep({
        ...(draft ?? {
          sessionId: newId(),
          disciplineCode: discipline.code,
          date: new Date().toISOString(),
          day: today,
          gear: suggestGear({ disciplineCode: discipline.code, day: today }),
          sightedFrom: 0
        }),
        cards: withCard({ stage, hits, holeDiameterMm })
      });
      setPhoto({ place, straightened });
      // A stage that was picked against the course's order holds for the next card too.
      setChosenStage(stage === stageInCourse ? undefined : chosenStage);
      setIsCapturing(false);
    },

    async discard() {
      if (await confirmDiscard()) {
        keep(undefined);
        capture(0);
      }
    },

    async save() {
      if (
        draft &&
        (await saving.run(() =>
          saveScannedSession(store, draft, discipline, timeZone)
        ))
      ) {
        navigation.replace('SessionDetail', { id: draft.sessionId });
      }
    }
  };
}
