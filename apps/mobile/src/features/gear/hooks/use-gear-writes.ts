import type { Data, Entity } from '@shooting/domain/schemas/kinds';
import { useTranslation } from 'react-i18next';
import type { GearKind } from '@/features/gear/gear.constants';
import { saveFields } from '@/features/gear/gear.repository';
import { attempt, offerUndo } from '@/lib/actions';
import { haptic } from '@/platform/haptics';
import { newId } from '@/store/new-id';
import { useUserStore } from '@/store/use-account';

/** Writes to one kind of gear record. All but an addition offer Undo. */
export function useGearWrites<K extends GearKind>(kind: K) {
  const { t } = useTranslation('gear');
  const store = useUserStore();

  /** Rejects when the write fails. */
  async function change(
    id: string,
    fields: Partial<Data<K>>,
    message = t('record.saved')
  ) {
    offerUndo(message, await saveFields(store, kind, id, fields));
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
