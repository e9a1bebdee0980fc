import { toCsv } from '@shooting/domain/export/csv';
import type { GearIndex } from '@shooting/domain/gear/gear-index';
import type { Licence } from '@shooting/domain/gear/gear-records';
import { findExcesses } from '@shooting/domain/licences/excess';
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
  index: GearIndex,
  licence: Licence
): Promise<void> {
  const t = i18n.getFixedT(null, 'licences');
  const { currency, decimalMark } = currentFormat();
  const excesses = findExcesses(index);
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
        excesses.get(purchase.id)?.rounds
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
