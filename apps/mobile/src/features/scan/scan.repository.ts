import {
  DISCIPLINES,
  type DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import { shotsOfCards, type Card } from '@shooting/scan/cards';
import type { RecordStore } from '@shooting/sync/store/record-store';

/** A session being scanned. It holds hits only, never a picture, and survives a restart. */
export interface ScanDraft {
  /** Chosen at the start, so that saving twice cannot make two sessions. */
  sessionId: string;
  disciplineCode: DisciplineCode;
  date: string;
  day: PlainDate;
  gear: SessionGear;
  cards: readonly Card[];
  /** The cards before this place were shot before the sights last moved. */
  sightedFrom: number;
}

const DRAFT = 'scan-draft';

export function readDraft(store: RecordStore): ScanDraft | undefined {
  return store.local.get<ScanDraft>(DRAFT);
}

export function writeDraft(
  store: RecordStore,
  draft: ScanDraft | undefined
): Promise<void> {
  return store.local.set(DRAFT, draft);
}

export async function saveScannedSession(
  store: RecordStore,
  draft: ScanDraft
): Promise<void> {
  const { sessionId, disciplineCode, date, day, gear, cards } = draft;

  await store.save('sessions', sessionId, {
    ...gear,
    disciplineCode,
    date,
    day,
    source: 'scan',
    shots: packShots(shotsOfCards(DISCIPLINES[disciplineCode], cards))
  });
  await writeDraft(store, undefined);
}
