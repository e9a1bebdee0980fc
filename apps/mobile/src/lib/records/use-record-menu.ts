import { listNamedIds } from '@shooting/domain/changes/record-ids';
import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '@/components/ui/action-sheet';
import { attempt } from '@/lib/actions';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useDeletedRecords } from '@/store/use-deleted-records';

type ArchivableKind = {
  [K in Kind]: 'isArchived' extends keyof Data<K> ? K : never;
}[Kind];

/** Archive and Delete for a record's own screen. One that history names can only be archived. */
export function useRecordMenu(
  kind: ArchivableKind,
  { id, isArchived }: { id: string; isArchived?: boolean },
  inUse: boolean
): (SheetAction | false)[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useRecordWrites(kind);
  const deleted = useDeletedRecords('sessions');
  const isKeptForDeleted =
    !inUse &&
    deleted.some(
      session => !session.removal && listNamedIds(session).includes(id)
    );
  const unusedHint = isKeptForDeleted ? 'deletedUseHint' : 'archiveHint';

  async function remove() {
    if (await writes.remove(id)) {
      navigation.goBack();
    }
  }

  return [
    isArchived
      ? {
          label: t('record.unarchive'),
          icon: ArchiveRestore,
          onPress: () =>
            attempt(() =>
              writes.change(
                id,
                { isArchived: undefined },
                t('record.unarchived')
              )
            )
        }
      : {
          label: t('record.archive'),
          detail: t(`record.${inUse ? 'inUseHint' : unusedHint}`),
          icon: Archive,
          onPress: () =>
            attempt(() =>
              writes.change(id, { isArchived: true }, t('record.archived'))
            )
        },
    !inUse &&
      !isKeptForDeleted && {
        label: t('action.delete'),
        icon: Trash,
        destructive: true,
        onPress: remove
      }
  ];
}
