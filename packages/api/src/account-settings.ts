import {
  DEFAULT_SETTINGS,
  settingsFrom,
  type Settings
} from '@shooting/domain/schemas/settings.schema';
import {
  writeOperations,
  type RecordReader,
  type UserRecords
} from '@shooting/sync/service/record-table';

const kind = 'settings' as const;

export async function readSettings(reader: RecordReader): Promise<Settings> {
  const rows = await reader.rows(
    Object.keys(DEFAULT_SETTINGS).map(id => ({ kind, id }))
  );

  return settingsFrom(rows.map(({ id, data }) => ({ id, value: data?.value })));
}

export function changeSettings(
  records: UserRecords,
  changes: Partial<Settings>,
  newId: () => string
): Promise<void> {
  return records.write(async writer => {
    const ids = Object.keys(changes) as (keyof Settings)[];
    const rows = await writer.rows(ids.map(id => ({ kind, id })));

    await writeOperations(
      writer,
      ids.map(id => ({
        opId: newId(),
        kind,
        id,
        baseRev: rows.find(row => row.id === id)?.editRev ?? 0,
        data: { value: changes[id] }
      }))
    );
  });
}
