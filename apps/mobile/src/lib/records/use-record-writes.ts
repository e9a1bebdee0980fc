import type { Data, Entity, Kind } from '@shooting/domain/schemas/kinds';
import type { RecordWrite } from '@shooting/sync/store/record-store';
import { useTranslation } from 'react-i18next';
import { ExplainedError, attempt, offerUndo } from '@/lib/actions';
import { askOnClash } from '@/lib/records/clash.store';
import { haptic } from '@/platform/haptics';
import { newId } from '@/store/new-id';
import { useUserStore } from '@/store/use-account';

/** Writes to one kind of record. All but an addition offer Undo. */
export function useRecordWrites<K extends Kind>(kind: K) {
  const { t } = useTranslation();
  const store = useUserStore();

  /** Writes the fields that differ from the copy that the user saw. Rejects when the write fails. */
  async function edit(
    opened: Entity<K>,
    fields: Partial<Data<K>>,
    message = t('record.saved')
  ) {
    const base: object = opened;
    const data: object = { ...base, ...fields };
    const write = { kind, id: opened.id, base, data };

    offerUndo(
      message,
      await askOnClash(store.saveMany([write as RecordWrite]))
    );
  }

  return {
    edit,

    /** For an action with no form: lays fields over the latest copy. */
    async change(id: string, fields: Partial<Data<K>>, message?: string) {
      const latest = store.get(kind, id);

      if (!latest) {
        throw new ExplainedError(t('record.missingBody'));
      }

      await edit(latest, fields, message);
    },

    /** A form's save, given the record as the form opened it. It gives the record's id. */
    async save(
      opened: Entity<K> | undefined,
      fields: Data<K>,
      message?: string
    ): Promise<string> {
      const id = opened?.id ?? newId();

      await (opened
        ? edit(opened, fields, message)
        : store.save(kind, id, fields));

      return id;
    },

    /** True once it is deleted; a failure is shown. */
    remove: (id: string) =>
      attempt(async () => {
        offerUndo(t('record.deleted'), await store.remove(kind, id));
        haptic('warning');
      })
  };
}
