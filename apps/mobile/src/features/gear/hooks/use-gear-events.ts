import type { GearChange } from '@shooting/domain/progress/comparisons';
import { compareText } from '@shooting/domain/sorted';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { joinFacts } from '@/lib/format/join-facts';

interface GearEvent extends GearChange {
  id: string;
  label: string;
}

/** Services and sight changes, oldest first, for marks on a chart. */
export function useGearEvents(): GearEvent[] {
  const { t, index, clicks } = useGearText();
  const services = [...index.maintenanceByFirearm.values()]
    .flat()
    .map(({ id, date, time = 'start', firearmId, kind }): GearEvent => ({
      id,
      day: date,
      time,
      firearmId,
      label: kind
    }));
  const sights = [...index.sightsByFirearm.values()]
    .flat()
    .map((entry): GearEvent => ({
      id: entry.id,
      day: entry.date,
      time: entry.enteredAt?.startsWith(entry.date)
        ? entry.enteredAt
        : undefined,
      firearmId: entry.firearmId,
      label: joinFacts(clicks(entry), entry.isZero && t('sight.newZero'))
    }));

  return services.concat(sights).sort((a, b) => compareText(a.day, b.day));
}
