import { withFacesMeasuredLater } from '@shooting/domain/disciplines/measured-later';
import { isSameJson } from '@shooting/domain/json';
import type { RecordStore } from '@shooting/sync/store/record-store';

/** Sessions that were shot before the rings were measured get them too. */
export async function shareMeasuredFaces(
  store: RecordStore,
  code: string
): Promise<void> {
  const current = store.get('disciplines', code);

  for (const {
    id,
    disciplineCode,
    ownDiscipline: copy
  } of store.summaries.all()) {
    const ownDiscipline =
      current &&
      copy &&
      disciplineCode === code &&
      withFacesMeasuredLater(copy, current);

    if (ownDiscipline && !isSameJson(ownDiscipline, copy)) {
      await store.update('sessions', id, session => ({
        ...session,
        ownDiscipline
      }));
    }
  }
}
