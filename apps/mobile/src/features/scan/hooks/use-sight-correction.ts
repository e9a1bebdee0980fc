import { groupOf } from '@shooting/domain/analysis/group';
import { getNextEntryTime } from '@shooting/domain/gear/gear-records';
import { sightCorrection } from '@shooting/domain/sights/correction';
import { useTranslation } from 'react-i18next';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';
import { useAttempt } from '@/lib/actions';
import { useFormat } from '@/lib/format/use-format';
import { useToday } from '@/lib/use-today';
import { newId } from '@/store/new-id';
import { useUserStore } from '@/store/use-account';
import { useRecord } from '@/store/use-records';

/** From the cards of the stage on show that were shot since the sights last moved. */
export function useSightCorrection({
  draft,
  cards,
  stage,
  discipline,
  markSightsMoved
}: ScanSession) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const store = useUserStore();
  const today = useToday();
  const { run, busy } = useAttempt();
  const firearmId = draft?.gear.firearmId;
  const firearm = useRecord('firearms', firearmId);
  const group = groupOf(
    cards
      .filter(
        (_, place) =>
          draft && (place >= draft.sightedFrom || draft.redone?.includes(place))
      )
      .filter(card => card.stage === stage)
      .flatMap(card => card.hits)
  );
  const clicks =
    group &&
    firearm?.clickValue &&
    sightCorrection(group.centre, firearm.clickValue, discipline.distanceM);

  function inWords(
    right: number,
    up: number,
    amount: (size: number) => string
  ) {
    const parts = [
      right !== 0 &&
        t(right > 0 ? 'sights.right' : 'sights.left', {
          amount: amount(Math.abs(right))
        }),
      up !== 0 &&
        t(up > 0 ? 'sights.up' : 'sights.down', {
          amount: amount(Math.abs(up))
        })
    ];

    return parts.filter(Boolean).join(', ') || t('sights.centred');
  }

  const tenths = (millimetres: number) => Math.round(millimetres * 10) / 10;

  return {
    firearm,
    shots: group?.shots ?? 0,
    distanceText:
      group &&
      inWords(
        tenths(-group.centre.xMm),
        tenths(-group.centre.yMm),
        format.length
      ),
    clicksText:
      clicks && inWords(clicks.clicksH, clicks.clicksV, format.number),
    isLogging: busy,
    log:
      firearmId && clicks && (clicks.clicksH || clicks.clicksV)
        ? () =>
            void run(async () => {
              await store.save('sights', newId(), {
                ...clicks,
                firearmId,
                date: today,
                enteredAt: getNextEntryTime(store.list('sights'), Date.now())
              });
              markSightsMoved();
            })
        : undefined
  };
}
