import {
  referToDiscipline,
  type DisciplineReference
} from '@shooting/domain/disciplines/catalogue';
import type {
  Discipline,
  DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import type { FaceCode } from '@shooting/domain/disciplines/faces';
import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import { scoreCards, type Card } from '@shooting/scan/cards';
import type { RecordStore } from '@shooting/sync/store/record-store';

/** A session being scanned. It holds hits only, never a picture, and survives a restart. */
export interface ScanDraft extends DisciplineReference {
  /** Chosen at the start, so that saving twice cannot make two sessions. */
  sessionId: string;
  disciplineCode: DisciplineCode;
  date: string;
  day: PlainDate;
  gear: SessionGear;
  cards: readonly Card[];
  /** The cards before this place were shot before the sights last moved. */
  sightedFrom: number;
  /** The places of those that were retaken or turned since. */
  redone?: readonly number[];
  /** A face that the cards look like, and that the user said they are not. */
  ruledOutFace?: FaceCode;
}

export const SCAN_DRAFT = 'scan-draft';

export function readDraft(store: RecordStore): ScanDraft | undefined {
  return store.local.get<ScanDraft>(SCAN_DRAFT);
}

export function writeDraft(
  store: RecordStore,
  draft: ScanDraft | undefined
): Promise<void> {
  return store.local.set(SCAN_DRAFT, draft);
}

export async function saveScannedSession(
  store: RecordStore,
  draft: ScanDraft,
  discipline: Discipline,
  timeZone: string
): Promise<void> {
  const { sessionId, date, day, gear, cards } = draft;

  await store.save('sessions', sessionId, {
    ...gear,
    ...referToDiscipline(discipline),
    date,
    day,
    timeZone,
    capture: { via: 'scan', shots: packShots(scoreCards(discipline, cards)) }
  });
  await writeDraft(store, undefined);
}
