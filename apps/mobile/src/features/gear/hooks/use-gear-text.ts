import type { Purchase } from '@shooting/domain/gear/gear-records';
import type { Clicks } from '@shooting/domain/gear/sight-log';
import { toAsciiDigits } from '@shooting/domain/numbers/typed-number';
import type { AmmoChoice } from '@shooting/domain/schemas/session-ammo.schema';
import { useTranslation } from 'react-i18next';
import { useGearIndex } from '@/features/gear/hooks/use-gear-index';
import { joinFacts } from '@/lib/format/join-facts';
import { useFormat } from '@/lib/format/use-format';
import { useToday } from '@/lib/use-today';

const PRICE_DIGITS = 4;

/** The gear index, with the words and formats that describe it. */
export function useGearText() {
  const { t } = useTranslation('gear');
  const format = useFormat();
  const index = useGearIndex();
  const today = useToday();

  const counted = (count: number) => ({ count, amount: format.number(count) });
  const ammoName = (id: string) =>
    index.ammo.get(id)?.name ?? t('ammo.unknown');
  const lotName = ({ ammoProfileId, lotNumber, date }: Purchase) =>
    lotNumber
      ? t('lot.named', { name: ammoName(ammoProfileId), number: lotNumber })
      : joinFacts(ammoName(ammoProfileId), format.day(date));
  const price = (perRound: number) =>
    format.money(perRound * 100, PRICE_DIGITS);

  return {
    t,
    format,
    index,
    today,
    /** Options for a plural key that shows `amount`. */
    counted,
    ammoName,
    currencySign: toAsciiDigits(format.money(0, 0)).replace(/[\d\s]/g, ''),
    price,
    perRound: (perRound: number | undefined) =>
      perRound === undefined
        ? undefined
        : t('perRound', { price: price(perRound) }),
    firearmName: (id: string) =>
      index.firearms.get(id)?.name ?? t('firearm.unknown'),
    lotName,
    choiceName({ ammoLotId = '', ammoProfileId = '' }: AmmoChoice) {
      const lot = index.purchases.get(ammoLotId);

      return lot ? lotName(lot) : ammoName(ammoProfileId);
    },
    clicks: ({ clicksH, clicksV }: Clicks) =>
      joinFacts(
        clicksH !== 0 &&
          t(`sight.clicks.${clicksH > 0 ? 'right' : 'left'}`, {
            count: Math.abs(clicksH)
          }),
        clicksV !== 0 &&
          t(`sight.clicks.${clicksV > 0 ? 'up' : 'down'}`, {
            count: Math.abs(clicksV)
          })
      )
  };
}
