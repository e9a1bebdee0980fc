import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { compareText } from '@shooting/domain/sorted';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { joinFacts } from '@/lib/format/join-facts';

interface GearEvent {
  day: PlainDate;
  kind: 'service' | 'sight';
  firearmId: string;
  label: string;
}

/** Services and sight changes, oldest first, for marks on a chart. */
export function useGearEvents(): GearEvent[] {
  const { t, index, clicks } = useGearText();
  const services = [...index.maintenanceByFirearm.values()]
    .flat()
    .map(({ date, firearmId, kind }): GearEvent => ({
      day: date,
      kind: 'service',
      firearmId,
      label: kind
    }));
  const sights = [...index.sightsByFirearm.values()]
    .flat()
    .map((entry): GearEvent => ({
      day: entry.date,
      kind: 'sight',
      firearmId: entry.firearmId,
      label: joinFacts(clicks(entry), entry.isZero && t('sight.newZero'))
    }));

  return services.concat(sights).sort((a, b) => compareText(a.day, b.day));
}
