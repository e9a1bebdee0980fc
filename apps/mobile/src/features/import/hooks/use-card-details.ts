import { suitsCard } from '@shooting/files/cards/card-course';
import { findOtherHalf } from '@shooting/files/import/other-half';
import type { PickedCard } from '@/features/import/hooks/use-card-picks';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';
import { useUserSettings } from '@/store/settings';
import { useSessionSummaries } from '@/store/use-records';

export function useCardDetails({ card, source, discipline, day }: PickedCard) {
  const { timeZone } = useUserSettings();
  const summaries = useSessionSummaries();

  return {
    disciplines: useDisciplineChoices(each => suitsCard(each, card)),
    otherHalf:
      discipline && day
        ? findOtherHalf({ card, source, discipline, day }, timeZone, summaries)
        : undefined
  };
}
