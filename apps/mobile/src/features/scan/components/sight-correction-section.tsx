import { measureGroup } from '@shooting/domain/analysis/group';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { SightCorrectionCard } from '@/features/analysis';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';

/**
 * From the cards of the stage on show that were shot since the sights last
 * moved. An earlier one that was retaken or turned counts only until there is
 * such a card: the two were shot with different sights.
 */
export function SightCorrectionSection({ session }: { session: ScanSession }) {
  const { t } = useTranslation('scan');
  const { draft, cards, stage, discipline } = session;
  const measureCards = (isCounted: (place: number) => boolean) =>
    measureGroup(
      cards
        .filter((card, place) => card.stage === stage && isCounted(place))
        .flatMap(card => card.hits)
    );
  const { sightedFrom = 0, redone = [] } = draft ?? {};
  const current = measureCards(place => place >= sightedFrom);
  const group = current ?? measureCards(place => redone.includes(place));

  if (!group) {
    return sightedFrom > 0 ? (
      <Notice tone="success" message={t('sights.logged')} />
    ) : null;
  }

  return (
    <SightCorrectionCard
      group={group}
      distanceM={discipline.distanceM}
      firearmId={draft?.gear.firearmId}
      noFirearmMessage={t('sights.needsFirearm')}
      caution={current ? undefined : t('sights.loggedBefore')}
      onLogged={session.markSightsMoved}
    />
  );
}
