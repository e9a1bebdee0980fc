import { useGearText } from '@/features/gear/hooks/use-gear-text';

const USUAL_KINDS = [
  'cleaning',
  'inspection',
  'springs',
  'seals',
  'repair'
] as const;

/** The kinds of work to suggest: first those that the firearm's intervals wait for. */
export function useServiceKinds(
  firearmId: string | null | undefined
): string[] {
  const { t, book } = useGearText();
  const intervals = book.firearms.get(firearmId ?? '')?.serviceIntervals ?? [];

  return [
    ...intervals.map(({ kind }) => kind),
    ...USUAL_KINDS.map(kind => t(`service.kinds.${kind}`))
  ];
}
