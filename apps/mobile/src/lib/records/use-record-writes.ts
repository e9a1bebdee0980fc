import type { Data, Entity, Kind } from '@shooting/domain/schemas/kinds';
import type { RecordWrite } from '@shooting/sync/store/record-store';
import { useTranslation } from 'react-i18next';
import { attempt, offerUndo } from '@/lib/actions';
import { haptic } from '@/platform/haptics';
import { newId } from '@/store/new-id';
import { useUserStore } from '@/store/use-account';

/** Writes to one kind of record. All but an addition offer Undo. */
export function useRecordWrites<K extends Kind>(kind: K) {
  const { t } = useTranslation();
  const store = useUserStore();

  /** Lays fields over the latest copy. Rejects when the write fails. */
  async function change(
    id: string,
    fields: Partial<Data<K>>,
    message = t('record.saved')
  ) {
    const data: object = { ...store.get(kind, id), ...fields };

    offerUndo(
      message,
      await store.saveMany([{ kind, id, data } as RecordWrite])
    );
  }

  return {
    change,

    /** A form's save, which gives the record's id. It rejects when the write fails. */
    async save(
      edited: Entity<K> | undefined,
      fields: Data<K>,
      message?: string
    ): Promise<string> {
      const id = edited?.id ?? newId();

      if (edited) {
        // If another device deleted it meanwhile, the save brings all of it back.
        await change(
          id,
          { ...(store.get(kind, id) ?? edited), ...fields },
          message
        );
      } else {
        await store.save(kind, id, fields);
      }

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
