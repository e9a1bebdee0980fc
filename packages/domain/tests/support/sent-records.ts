import { toJson } from '../../src/json';
import {
  PUBLIC_SHAPES,
  type PublicKind
} from '../../src/public-api/public-records';
import { parseRecord } from '../../src/schemas/kinds';

export const SENT_ID = '00000000-0000-4000-8000-000000000001';

/** A record as the API stores it. */
export function send<K extends PublicKind>(kind: K, fields: object) {
  const shape = PUBLIC_SHAPES[kind];
  const stored = shape.toStored(shape.sent.parse(fields), undefined, 'UTC');

  return toJson(parseRecord(kind, SENT_ID, stored));
}

export function sendSession(series: number[][], fields: object = {}) {
  return send('sessions', {
    disciplineCode: '10m-air-pistol',
    date: '2026-06-01T10:00:00Z',
    source: 'manual',
    shots: series.flatMap((values, row) =>
      values.map((value, at) => ({ seriesNo: row + 1, index: at + 1, value }))
    ),
    ...fields
  });
}
