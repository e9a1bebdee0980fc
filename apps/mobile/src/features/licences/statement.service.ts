import { toCsv } from '@shooting/domain/export/csv';
import type { Licence } from '@shooting/domain/gear/gear-records';
import type { QuotaLedger } from '@shooting/domain/licences/quota-ledger';
import { currentFormat } from '@/lib/format/use-format';
import { i18n } from '@/locales/i18n';
import { shareFile } from '@/platform/sharing';

const COLUMNS = [
  'licence',
  'ammo',
  'calibre',
  'lot',
  'firearm',
  'quantity',
  'total',
  'currency',
  'atRange',
  'excess',
  'chargedTo',
  'shop'
] as const;

/** Every purchase under a licence, oldest first, as a CSV file. */
export function shareStatement(
  ledger: QuotaLedger,
  licence: Licence,
  getChargeName: (ledger: QuotaLedger, purchaseId: string) => string
): Promise<void> {
  const t = i18n.getFixedT(null, 'licences');
  const { currency, decimalMark } = currentFormat();
  const { index, excesses } = ledger;
  const rows = (index.purchasesByLicence.get(licence.id) ?? []).map(
    purchase => {
      const ammo = index.ammo.get(purchase.ammoProfileId);

      return [
        purchase.date,
        `${licence.class} ${licence.number}`.trim(),
        ammo?.name,
        ammo?.calibre,
        purchase.lotNumber,
        index.firearms.get(purchase.firearmId ?? '')?.name,
        purchase.quantity,
        purchase.totalPriceCents && purchase.totalPriceCents / 100,
        currency,
        t(purchase.isUsedAtRange ? 'statement.yes' : 'statement.no'),
        excesses.get(purchase.id)?.rounds,
        getChargeName(ledger, purchase.id),
        purchase.shop
      ];
    }
  );

  return shareFile({
    name: `${t('statement.file')}-${licence.class}.csv`,
    mimeType: 'text/csv',
    content: toCsv(
      [
        [t('word.date'), ...COLUMNS.map(column => t(`statement.${column}`))],
        ...rows
      ],
      decimalMark
    )
  });
}
