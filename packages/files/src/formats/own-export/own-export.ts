import {
  EXPORT_FORMAT,
  type ExportedRecord
} from '@shooting/domain/export/account-json';
import { toRecordFormat1 } from '@shooting/domain/migrations/export-format-2';
import {
  AccountUpgrader,
  upgradeContent
} from '@shooting/domain/migrations/upgrade-records';
import { KINDS, parseRecordCopy } from '@shooting/domain/schemas/kinds';
import { isSettingKey } from '@shooting/domain/schemas/settings.schema';
import { isPlainObject } from 'es-toolkit/predicate';
import { z } from 'zod';
import { FileError } from '../../file-error';
import type { Format } from '../../format';
import { openExport, type Fields } from './export-entries';

const headerSchema = z.object({
  formatVersion: z.int().min(2),
  exportedAt: z.iso.datetime({ offset: true }).optional().catch(undefined),
  settings: z.record(z.string(), z.unknown()).catch({})
});

export const ownExport: Format = {
  name: 'account-export',
  // Another program may have sorted the keys, so the version is looked for when reading.
  recognises: ({ head }) => /^\s*\{/.test(head),
  *read(file) {
    const { header, entries } = openExport(file);
    const { formatVersion, exportedAt, settings } =
      headerSchema.safeParse(header).data ?? {};

    if (!formatVersion || formatVersion > EXPORT_FORMAT) {
      throw new FileError({
        code: formatVersion ? 'newer-export' : 'unknown-format'
      });
    }

    const upgrader =
      formatVersion < EXPORT_FORMAT ? new AccountUpgrader() : undefined;
    const records = new Map<string, ExportedRecord>();
    let invalidCount = 0;

    function keep(name: string, id: unknown, readStored: () => unknown) {
      const kind = KINDS.find(each => each === name);

      try {
        const stored = readStored();

        if (!kind || typeof id !== 'string' || !isPlainObject(stored)) {
          throw new FileError({ code: 'damaged' });
        }

        const data = (upgrader && upgradeContent(kind, stored)) ?? stored;

        parseRecordCopy(kind, id, data);
        upgrader?.add({ kind, id, data: stored });
        records.set(`${kind}/${id}`, { kind, id, data });
      } catch {
        invalidCount += 1;
      }
    }

    for (const [id, value] of Object.entries(settings ?? {})) {
      if (isSettingKey(id)) {
        keep('settings', id, () => ({ value }));
      }
    }

    for (const { kind, record, share } of entries) {
      const { id, stored, ...view } = record;

      keep(kind, id, () => (upgrader ? toRecordFormat1(kind, view) : stored));
      yield share;
    }

    for (const { kind, id, data } of upgrader?.finish() ?? []) {
      records.set(`${kind}/${id}`, { kind, id, data: data as Fields });
    }

    return {
      kind: 'account',
      exportedAt,
      records: [...records.values()],
      invalidCount
    };
  }
};
