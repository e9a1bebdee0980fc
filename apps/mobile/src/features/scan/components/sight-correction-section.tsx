import { measureGroup } from '@shooting/domain/analysis/group';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { SightCorrectionCard } from '@/features/analysis';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';

/** From the cards of the stage on show that were shot since the sights last moved. */
export function SightCorrectionSection({ session }: { session: ScanSession }) {
  const { t } = useTranslation('scan');
  const { draft, cards, stage, discipline } = session;
  const group = measureGroup(
    cards
      .filter(
        (_, place) =>
          draft && (place >= draft.sightedFrom || draft.redone?.includes(place))
      )
      .filter(card => card.stage === stage)
      .flatMap(card => card.hits)
  );

  if (!group) {
    return draft?.sightedFrom ? (
      <Notice tone="success" message={t('sights.logged')} />
    ) : null;
  }

  return (
    <SightCorrectionCard
      group={group}
      distanceM={discipline.distanceM}
      firearmId={draft?.gear.firearmId}
      noFirearmMessage={t('sights.needsFirearm')}
      caution={draft?.redone?.length ? t('sights.loggedBefore') : undefined}
      onLogged={session.markSightsMoved}
    />
  );
}
