import { serviceKindKey } from '@shooting/domain/gear/service-kinds';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useGearText } from '@/features/gear/hooks/use-gear-text';

/** The kinds of work to suggest: first those that the firearm's intervals wait for. */
export function useServiceKinds(
  firearmId: string | null | undefined
): string[] {
  const { t, index } = useGearText();
  const intervals = index.firearms.get(firearmId ?? '')?.serviceIntervals ?? [];

  return uniqBy(
    [
      ...intervals.map(({ kind }) => kind),
      ...Object.values(t('service.kinds', { returnObjects: true }))
    ],
    serviceKindKey
  );
}
