import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { compareText } from '@shooting/domain/sorted';
import { joinFacts } from '@/features/gear/gear.utils';
import { useGearText } from '@/features/gear/hooks/use-gear-text';

interface GearEvent {
  day: PlainDate;
  kind: 'service' | 'sight';
  firearmId: string;
  label: string;
}

/** Services and sight changes, oldest first, for marks on a chart. */
export function useGearEvents(): GearEvent[] {
  const { t, book, clicks } = useGearText();
  const services = [...book.maintenanceByFirearm.values()]
    .flat()
    .map(({ date, firearmId, kind }): GearEvent => ({
      day: date,
      kind: 'service',
      firearmId,
      label: kind
    }));
  const sights = [...book.sightsByFirearm.values()]
    .flat()
    .map((entry): GearEvent => ({
      day: entry.date,
      kind: 'sight',
      firearmId: entry.firearmId,
      label: joinFacts(clicks(entry), entry.isZero && t('sight.newZero'))
    }));

  return services.concat(sights).sort((a, b) => compareText(a.day, b.day));
}
