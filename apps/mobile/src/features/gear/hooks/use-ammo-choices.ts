import { getLotPrice } from '@shooting/domain/gear/lots';
import { isSameCalibre } from '@shooting/domain/gear/calibres';
import { getStock } from '@shooting/domain/gear/stock';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import type { Choice } from '@/components/ui/choice.types';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { joinFacts } from '@/lib/format/join-facts';
import { listByName, filterPickable, reversed } from '@/lib/lists';

/** For each profile. Older ones are a tap away, through their own Assign to sessions. */
const EMPTY_LOTS_OFFERED = 3;

/** Each profile's lots and then the profile itself, with the firearm's calibre first. */
export function useAmmoChoices({
  firearmId,
  ammoLotId,
  ammoProfileId
}: SessionGear): Choice<string>[] {
  const { t, index, today, counted, lotName, perRound } = useGearText();
  const calibre = index.firearms.get(firearmId ?? '')?.calibre;
  const chosenLot = index.purchases.get(ammoLotId ?? '');
  const misfit = (other: string) =>
    Number(isSameCalibre(calibre, other) === false);
  const profiles = filterPickable(
    listByName(index.ammo),
    chosenLot?.ammoProfileId ?? ammoProfileId
  ).sort((a, b) => misfit(a.calibre) - misfit(b.calibre));
  const choices = profiles.flatMap(profile => {
    const lots = filterPickable(
      reversed(index.purchasesByAmmo.get(profile.id)),
      ammoLotId
    );
    const spent = lots
      .filter(lot => getStock(index, lot, today) <= 0)
      .filter((lot, at) => at < EMPTY_LOTS_OFFERED || lot === chosenLot);

    return [
      ...[...lots.filter(lot => getStock(index, lot, today) > 0), ...spent].map(
        lot => ({
          value: lot.id,
          label: lotName(lot),
          detail: joinFacts(
            t('lot.left', counted(getStock(index, lot, today))),
            perRound(getLotPrice(lot))
          )
        })
      ),
      {
        value: profile.id,
        label: profile.name,
        detail: joinFacts(
          t(lots.length > 0 ? 'lot.oldest' : 'lot.none'),
          perRound(profile.pricePerRound)
        )
      }
    ];
  });
  const chosen = ammoLotId ?? ammoProfileId;

  return chosen && !choices.some(({ value }) => value === chosen)
    ? [{ value: chosen, label: t('ammo.unknown') }, ...choices]
    : choices;
}
