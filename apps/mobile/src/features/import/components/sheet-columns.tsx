import { dateOfDayNumber, DAY_MS } from '@shooting/domain/dates/plain-date';
import { parseDate } from '@shooting/domain/dates/typed-date';
import {
  guessDateOrder,
  guessLayout,
  withRole
} from '@shooting/files/sheet/guess-layout';
import {
  COLUMN_ROLES,
  type ColumnRole,
  type SheetLayout
} from '@shooting/files/sheet/sheet.types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { SelectSheet } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import type { ListedSheet } from '@/features/import/import.types';
import { getDeviceDateOrder } from '@/features/import/read-files.service';
import { useFormat } from '@/lib/format/use-format';

const KINDS = ['sessions', 'purchases'] as const;
const DATE_ORDERS = ['day-first', 'month-first'] as const;
/** Only the app's own table has these columns. */
const OWN_ROLES: (ColumnRole | null)[] = ['sessionId', 'otherLots'];
const MAX_SHOWN_LENGTH = 40;

interface Props {
  sheet: ListedSheet;
  onChange: (layout: SheetLayout) => void;
}

/** Says with one of the sheet's own dates which comes first, the day or the month. */
export function SheetDates({ sheet: { table, layout }, onChange }: Props) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { dateOrder, dateOrderSource } = layout;
  const column = layout.roles.indexOf('date');
  const dates = table.rows
    .slice(layout.firstRow, layout.firstRow + 50)
    .map(cells => cells[column] ?? '')
    .filter(text => parseDate(text, dateOrder));
  const text =
    dates.find(
      each => parseDate(each, 'day-first') !== parseDate(each, 'month-first')
    ) ?? dates[0];
  const midnight = parseDate(text, dateOrder);

  return (
    dateOrderSource && (
      <Section title={t('sheet.dates')}>
        <Segments
          label={t('sheet.dates')}
          options={DATE_ORDERS.map(value => ({
            value,
            label: t(`sheet.order.${value}`)
          }))}
          value={dateOrder}
          onChange={order => onChange({ ...layout, dateOrder: order })}
        />
        {midnight !== undefined && (
          <Text variant="small" tone="muted">
            {t('sheet.dateExample', {
              text,
              day: format.longDay(dateOfDayNumber(midnight / DAY_MS))
            })}
          </Text>
        )}
      </Section>
    )
  );
}

/** What each column was taken for, to be corrected. */
export function SheetColumns({ sheet: { table, layout }, onChange }: Props) {
  const { t } = useTranslation('imports');
  const [edited, setEdited] = useState({ column: 0, isOpen: false });
  const { kind, headings, roles, firstRow } = layout;
  const nameRole = (role: ColumnRole | null) =>
    t(
      `sheet.role.${(role ?? 'none') as ColumnRole<'sessions' | 'purchases'> | 'none'}`
    );
  const nameColumn = (at: number) =>
    headings[at]?.slice(0, MAX_SHOWN_LENGTH) ||
    t('sheet.column', { number: at + 1 });
  const columns = roles
    .map((role, at) => ({
      role,
      at,
      example: table.rows.find((cells, row) => row >= firstRow && cells[at])?.[
        at
      ]
    }))
    .filter(({ example }) => example);

  function changeRole(role: ColumnRole | null) {
    const changed = withRole(layout, edited.column, role);

    onChange({
      ...changed,
      ...(role === 'date' &&
        guessDateOrder(table.rows, changed.roles, getDeviceDateOrder()))
    });
  }

  return (
    <Section title={t('sheet.columns')}>
      <Segments
        label={t('sheet.holds')}
        options={KINDS.map(value => ({
          value,
          label: t(`sheet.kind.${value}`)
        }))}
        value={kind}
        onChange={chosen =>
          onChange(guessLayout(table.rows, getDeviceDateOrder(), chosen))
        }
      />
      <RowGroup>
        {columns.map(({ role, at, example }) => (
          <ListRow
            key={at}
            testID="sheet-column"
            title={nameColumn(at)}
            tone={role ? 'ink' : 'muted'}
            detail={example?.slice(0, MAX_SHOWN_LENGTH)}
            value={nameRole(role)}
            onPress={() => setEdited({ column: at, isOpen: true })}
          />
        ))}
      </RowGroup>
      <SelectSheet<ColumnRole | null>
        open={edited.isOpen}
        label={nameColumn(edited.column)}
        options={[null, ...COLUMN_ROLES[kind]]
          .filter(role => !OWN_ROLES.includes(role) || roles.includes(role))
          .map(value => ({ value, label: nameRole(value) }))}
        value={roles[edited.column]}
        onChange={changeRole}
        onClose={() => setEdited({ ...edited, isOpen: false })}
      />
    </Section>
  );
}
