import { referToDiscipline } from '@shooting/domain/disciplines/catalogue';
import type {
  Discipline,
  DisciplineCode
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
    capture: { via: 'scan', shots: packShots(shotsOfCards(discipline, cards)) }
  });
  await writeDraft(store, undefined);
}
