import { toJson } from '@shooting/domain/json';
import type {
  Capture,
  CardEntry
} from '@shooting/domain/schemas/capture.schema';
import type { Session } from '@shooting/domain/schemas/session.schema';
import {
  NO_SHOTS,
  packedShotCount
} from '@shooting/domain/sessions/packed-shots';

/** A session's fields with those of its capture beside them. */
export type SessionFields = Partial<
  Session & Pick<Capture, 'via' | 'shots' | 'totals' | 'totalsBy' | 'scoring'>
> & {
  card?: Partial<CardEntry>;
};

/** An empty Air Pistol session, but for the given fields. A file's or a provider's gets its card. */
export function makeSession({
  via,
  shots,
  totals,
  totalsBy,
  scoring,
  card,
  ...fields
}: SessionFields): Session {
  const capture: Capture = {
    via: 'manual',
    shots: NO_SHOTS,
    ...fields.capture,
    ...toJson({ via, shots, totals, totalsBy, scoring } as Partial<Capture>)
  };
  const source = { file: 'range-file', provider: 'sius' }[
    capture.via as string
  ];
  const entry = source && {
    id: 'one',
    ...fields.cards?.[0],
    source,
    shots: packedShotCount(capture.shots),
    ...card
  };

  return {
    disciplineCode: '10m-air-pistol',
    date: '2026-06-01T10:00:00Z',
    day: '2026-06-01',
    ...fields,
    ...(entry && (via ?? card) && { cards: [entry] }),
    capture
  };
}
