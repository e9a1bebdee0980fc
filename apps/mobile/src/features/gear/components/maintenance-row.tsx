import type { Maintenance } from '@shooting/domain/gear/gear-records';
import { ListRow } from '@/components/ui/list-row';
import { RowNote } from '@/components/ui/row-note';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function MaintenanceRow({
  entry,
  namesFirearm = false
}: {
  entry: Maintenance;
  namesFirearm?: boolean;
}) {
  const { t, format, counted, firearmName } = useGearText();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={entry.kind}
      detail={[
        namesFirearm && firearmName(entry.firearmId),
        format.day(entry.date),
        entry.atRoundCount !== undefined &&
          t('service.atRounds', counted(entry.atRoundCount))
      ]}
      value={entry.costCents ? format.money(entry.costCents) : undefined}
      onPress={() => navigation.navigate('MaintenanceForm', { id: entry.id })}
    >
      <RowNote note={entry.note} />
    </ListRow>
  );
}
