import { isInUse } from '@shooting/domain/gear/gear-book';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { SheetAction } from '@/components/ui/action-sheet';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useGearWrites } from '@/features/gear/hooks/use-gear-writes';
import { attempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';

type ArchivableKind = Parameters<typeof isInUse>[1];

/** Archive and Delete for a record's own screen. One that history names can only be archived. */
export function useRecordMenu(
  kind: ArchivableKind,
  { id, isArchived }: { id: string; isArchived?: boolean }
): (SheetAction | false)[] {
  const { t, book } = useGearText();
  const navigation = useAppNavigation();
  const writes = useGearWrites(kind);
  const inUse = isInUse(book, kind, id);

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
          detail: t(inUse ? 'record.inUseHint' : 'record.archiveHint'),
          icon: Archive,
          onPress: () =>
            attempt(() =>
              writes.change(id, { isArchived: true }, t('record.archived'))
            )
        },
    !inUse && {
      label: t('action.delete'),
      icon: Trash,
      destructive: true,
      onPress: remove
    }
  ];
}
