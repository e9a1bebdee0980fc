import type { Correction } from '@shooting/files/import/corrections/find-corrections';
import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { StatTiles } from '@/components/ui/stat-tiles';
import { LoadingView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import {
  SheetColumns,
  SheetDates
} from '@/features/import/components/sheet-columns';
import { SheetCorrections } from '@/features/import/components/sheet-corrections';
import { SheetRow } from '@/features/import/components/sheet-row';
import {
  startsTicked,
  type SheetPreviews,
  type SheetRow as Row
} from '@/features/import/hooks/use-sheet-previews';
import type { ListedSheet } from '@/features/import/import.types';
import { useFormat } from '@/lib/format/use-format';

interface Props {
  sheet: ListedSheet;
  at: number;
  previews: SheetPreviews;
}

/** One sheet as it would be imported. */
export function SheetSection({ sheet, at, previews }: Props) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const preview = previews.previews[at];

  if (!preview) {
    return <LoadingView />;
  }

  const { sessions, purchases, problems } = preview;
  const rows: Row[] = [...sessions, ...purchases];
  const changed = rows.flatMap((row): [Row, Correction][] => {
    const correction = previews.findCorrection(row);

    return correction ? [[row, correction]] : [];
  });
  const [known, open] = partition(
    rows,
    row => row.presence === 'known' && !previews.isCorrecting(at, row)
  );
  const [usual, doubtful] = partition(
    open.filter(row => !previews.findCorrection(row)),
    startsTicked
  );
  const tickedCount = open.filter(row => previews.isTicked(at, row)).length;
  const layout = {
    sheet,
    onChange: (changed: ListedSheet['layout']) =>
      previews.setLayout(at, changed)
  };
  const listRows = (title: string, rows: Row[]) =>
    rows.length > 0 && (
      <Section title={title}>
        <FoldedRows items={rows}>
          {(row, place) => (
            <SheetRow
              key={place}
              row={row}
              isTicked={previews.isTicked(at, row)}
              onPress={() => previews.toggle(at, row)}
            />
          )}
        </FoldedRows>
      </Section>
    );

  return (
    <>
      <View className="gap-3">
        <Text variant="subhead" headingLevel={2}>
          {sheet.title}
        </Text>
        <StatTiles
          stats={[
            {
              label: t('sheet.toImport'),
              value: format.number(tickedCount),
              testID: 'rows-to-import'
            },
            { label: t('sheet.known'), value: format.number(known.length) },
            {
              label: t('sheet.leftOut'),
              value: format.number(problems.length + open.length - tickedCount),
              tone: problems.length > 0 ? 'warning' : undefined
            }
          ]}
        />
      </View>
      <SheetCorrections {...{ changed, at, previews }} />
      {listRows(t('sheet.preview'), usual)}
      {listRows(t('sheet.doubtful'), doubtful)}
      {problems.length > 0 && (
        <Section title={t('sheet.problems', { count: problems.length })}>
          <FoldedRows items={problems}>
            {({ row, code, value, other = 0 }) => (
              <ListRow
                key={row}
                title={t('sheet.row', { number: row })}
                detail={t(`rowProblem.${code}`, { value, other })}
              />
            )}
          </FoldedRows>
        </Section>
      )}
      <SheetDates {...layout} />
      {sheet.layout.kind !== 'shots' && <SheetColumns {...layout} />}
    </>
  );
}
