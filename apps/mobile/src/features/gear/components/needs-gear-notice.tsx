import { countSessionsToAssign } from '@shooting/domain/gear/gear-index';
import { getFiringHistory, NO_FIREARM } from '@shooting/domain/gear/gear-usage';
import { Notice } from '@/components/ui/notice';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { filterPickable, findSole } from '@/lib/lists';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** For a firearm, it counts only the sessions that have none, and offers them that one. */
export function NeedsGearNotice({ firearmId }: { firearmId?: string }) {
  const { t, index, counted } = useGearText();
  const navigation = useAppNavigation();
  const count = firearmId
    ? getFiringHistory(index.usage, NO_FIREARM).sessions.length
    : countSessionsToAssign(index);
  const offeredId =
    firearmId ?? findSole(filterPickable([...index.firearms.values()]))?.id;

  return count === 0 ? null : (
    <Notice
      message={t(
        firearmId || index.ammo.size === 0
          ? 'assign.noFirearm'
          : 'assign.needed',
        counted(count)
      )}
      actions={[
        {
          label: t(firearmId ? 'assign.toSessions' : 'assign.title'),
          onPress: () =>
            navigation.navigate('AssignGear', { firearmId: offeredId })
        }
      ]}
    />
  );
}
