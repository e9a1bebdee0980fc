import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeRow } from '@/components/ui/badge-row';
import { formatInnerTens, formatTotal } from '@/features/analysis';
import { TickRow } from '@/features/import/components/tick-row';
import type { SheetRow as Row } from '@/features/import/hooks/use-sheet-previews';
import { RowScore } from '@/features/sessions';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';

interface Props {
  row: Row;
  isTicked: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function SheetRow({
  row: { item, presence },
  children,
  ...tick
}: Props) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const names = useDisciplineNames();
  const facts =
    'discipline' in item
      ? {
          title: names.discipline(item.discipline.code),
          detail: [
            format.day(item.day),
            t('count.shots', { count: item.shotCount }),
            item.annotations.matchName ??
              (item.annotations.isMatch && t('sheet.role.match')),
            item.firearm
          ],
          trailing: (
            <RowScore
              total={
                item.total === null
                  ? null
                  : formatTotal(format, item.total, item.scoring ?? 'whole')
              }
              innerTens={
                item.innerTens
                  ? formatInnerTens(item.innerTens, item.discipline.maxRing)
                  : null
              }
            />
          )
        }
      : {
          title: item.ammunition,
          detail: [
            format.day(item.day),
            item.calibre,
            item.totalPriceCents !== undefined &&
              format.money(item.totalPriceCents),
            item.shop
          ],
          trailing: (
            <RowScore total={format.number(item.quantity)} innerTens={null} />
          )
        };

  return (
    <TickRow testID="sheet-row" {...tick} {...facts}>
      {children}
      <BadgeRow
        badges={[
          presence === 'deleted' && {
            label: t('presence.deleted'),
            tone: 'warning'
          },
          'sumOfRows' in item && {
            label: t('sheet.sumOfRows', { rows: item.sumOfRows?.join(', ') }),
            tone: 'warning'
          }
        ]}
      />
    </TickRow>
  );
}
