import { toCsv } from '@shooting/domain/export/csv';
import type { GearBook, Licence } from '@shooting/domain/gear/gear-book';
import { excessByPurchase } from '@shooting/domain/licences/excess';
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
  'excess'
] as const;

/** Every purchase under a licence, oldest first, as a CSV file. */
export function shareStatement(
  book: GearBook,
  licence: Licence
): Promise<void> {
  const t = i18n.getFixedT(null, 'licences');
  const { currency, decimalMark } = currentFormat();
  const excesses = excessByPurchase(book);
  const rows = (book.purchasesByLicence.get(licence.id) ?? []).map(purchase => {
    const ammo = book.ammo.get(purchase.ammoProfileId);

    return [
      purchase.date,
      `${licence.class} ${licence.number}`.trim(),
      ammo?.name,
      ammo?.calibre,
      purchase.lotNumber,
      book.firearms.get(purchase.firearmId ?? '')?.name,
      purchase.quantity,
      purchase.totalPriceCents && purchase.totalPriceCents / 100,
      currency,
      t(purchase.isUsedAtRange ? 'statement.yes' : 'statement.no'),
      excesses.get(purchase.id)?.rounds
    ];
  });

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
