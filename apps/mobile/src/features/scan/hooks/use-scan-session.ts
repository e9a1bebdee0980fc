import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import {
  getSessionDiscipline,
  referToDiscipline
} from '@shooting/domain/disciplines/catalogue';
import {
  stageAtShot,
  type Discipline,
  type DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import type { Face } from '@shooting/domain/disciplines/faces';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import {
  countMisses,
  getStageFace,
  getUsualShotCount,
  scoreCards,
  turnCard,
  type Card
} from '@shooting/scan/cards';
import type { ScannedTarget } from '@shooting/scan/scan-picture';
import { union } from 'es-toolkit/array';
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
import { useLocalValue } from '@/store/use-records';

export type ScanSession = ReturnType<typeof useScanSession>;

export type ShownPhoto = ScannedTarget['straightened'] & {
  place: number;
  /** Clockwise. */
  quarterTurns: number;
};

/** What a photo is read as. */
export interface CardSetup {
  discipline: Discipline;
  stage: number;
  face: Face;
  shotCount: number;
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
  const [chosenCount, setChosenCount] = useState<number>();
  const [counts, setCounts] =
    useLocalValue<Record<string, number>>('scan-shot-counts');

  const discipline =
    (draft && getSessionDiscipline(draft)) ??
    catalogue.find(chosenCode) ??
    DEFAULT_DISCIPLINE;
  const cards = draft?.cards ?? [];
  const shots = scoreCards(discipline, cards);
  const stageInCourse = stageAtShot(discipline, shots.length);
  const stage = isCapturing
    ? (chosenStage ?? cards[place]?.stage ?? stageInCourse)
    : (cards[place]?.stage ?? 0);
  const countKey = `${discipline.code}:${stage}`;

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

  function redo(card: Card) {
    const wasLogged = place < (draft?.sightedFrom ?? 0);

    return {
      cards: withCard(card),
      redone: union(draft?.redone ?? [], wasLogged ? [place] : [])
    };
  }

  function rememberCount(count: number) {
    void attempt(() => setCounts({ ...counts, [countKey]: count }));
  }

  function capture(at: number) {
    setPhoto(undefined);
    setChosenCount(cards[at]?.shotCount);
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
    face: getStageFace(discipline, stage),
    cards,
    shots,
    place,
    isCapturing,
    isFirstCard: place === 0 && cards.length <= 1,
    shotCount:
      chosenCount ?? counts?.[countKey] ?? getUsualShotCount(discipline, stage),
    photo: photo?.place === place ? photo : undefined,
    isSaving: saving.busy,
    show,
    chooseStage: setChosenStage,
    retake: () => capture(place),
    nextCard: () => capture(cards.length),
    backToCards: () => show(Math.min(place, cards.length - 1)),
    setGear: (gear: SessionGear) => change({ gear }),
    markSightsMoved: () => change({ sightedFrom: cards.length, redone: [] }),
    setCard: (card: Card) => change({ cards: withCard(card) }),

    chooseDiscipline(code: DisciplineCode) {
      setChosenCode(code);
      setChosenStage(undefined);
      setChosenCount(undefined);
    },

    setShotCount(count: number) {
      setChosenCount(count);
      rememberCount(count);
    },

    /** The user vouches for the hits as they are. */
    confirmCard(card: Card) {
      const shotCount = card.hits.length + countMisses(card);

      rememberCount(shotCount);
      change({ cards: withCard({ ...card, shotCount, isUnsure: false }) });
    },

    turn(card: Card) {
      change(redo(turnCard(card)));

      if (photo?.place === place) {
        setPhoto({ ...photo, quarterTurns: photo.quarterTurns + 1 });
      }
    },

    accept(
      { hits, holeDiameterMm, isUnsure, straightened }: ScannedTarget,
      { discipline, stage, shotCount }: CardSetup,
      ruledOutFace = draft?.ruledOutFace
    ) {
      const begun = draft ?? {
        sessionId: newId(),
        date: new Date().toISOString(),
        day: today,
        sightedFrom: 0
      };

      keep({
        ...begun,
        ownDiscipline: undefined,
        ...referToDiscipline(discipline),
        gear:
          draft?.disciplineCode === discipline.code
            ? draft.gear
            : suggestGear({ disciplineCode: discipline.code, day: today }),
        ruledOutFace,
        ...redo({ stage, hits, holeDiameterMm, shotCount, isUnsure })
      });
      setPhoto({ ...straightened, place, quarterTurns: 0 });
      setChosenCode(discipline.code);
      setChosenCount(undefined);
      // A stage that was picked against the course's order holds for the next card too.
      setChosenStage(
        stage === stageInCourse || stage !== chosenStage ? undefined : stage
      );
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
