import { localDayAt } from '@shooting/domain/dates/time-zone';
import { accountJson } from '@shooting/domain/export/account-json';
import type { DecimalMark } from '@shooting/domain/export/csv';
import {
  sessionsCsv,
  shotsCsv,
  type TableOptions
} from '@shooting/domain/export/session-tables';
import type { SessionSource } from '@shooting/domain/schemas/session.schema';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { memoize } from 'es-toolkit/function';
import { currentDisciplineNames } from '@/lib/discipline-names';
import { i18n } from '@/locales/i18n';
import { deviceLocale } from '@/platform/device-locale';
import type { SharedFile } from '@/platform/sharing.types';
import type { OpenAccount } from '@/store/account.store';
import { readSettings } from '@/store/settings';

export type ExportKind = 'everything' | 'sessions' | 'shots';

interface ExportOptions {
  decimalMark: DecimalMark;
  /** False while the device is still downloading the history. The file's name then says so. */
  isComplete: boolean;
}

type OnProgress = (shareDone: number) => void;

const SESSIONS_PER_REPORT = 20;

function* readSessionsOldestFirst(store: RecordStore, onProgress: OnProgress) {
  const summaries = [...store.summaries.all()].reverse();

  for (const [at, { id }] of summaries.entries()) {
    const session = store.peek('sessions', id);

    if (at % SESSIONS_PER_REPORT === 0) {
      onProgress(at / summaries.length);
    }

    if (session) {
      yield session;
    }
  }
}

function createTableOptions(
  store: RecordStore,
  decimalMark: DecimalMark,
  timeZone: string
): TableOptions {
  const t = i18n.getFixedT(null, 'settings');
  const names = currentDisciplineNames();

  return {
    decimalMark,
    timeZone,
    findSummary: id => store.summaries.get(id),
    heading: column => t(`export.column.${column}`),
    // A filter typed in a spreadsheet would not match a no-break space.
    disciplineName: session => names.session(session).replace(/\s/g, ' '),
    sourceName: memoize((source: SessionSource) =>
      t(`export.source.${source}`)
    ),
    roleName: role => t(`export.role.${role}`),
    gearName: id =>
      id &&
      (
        store.get('firearms', id) ??
        store.get('ammo', store.get('purchases', id)?.ammoProfileId ?? id)
      )?.name
  };
}

export function exportFile(
  account: OpenAccount,
  kind: ExportKind,
  { decimalMark, isComplete }: ExportOptions,
  onProgress: OnProgress
): SharedFile {
  const { store, user } = account;
  const { timeZone } = deviceLocale();
  const sessions = readSessionsOldestFirst(store, onProgress);
  const now = new Date();
  const t = i18n.getFixedT(null, 'settings');
  const stem = [
    t(`export.${kind}.file`),
    localDayAt(now.getTime(), timeZone),
    ...(isComplete ? [] : [t('export.partial.file')])
  ].join('-');

  if (kind === 'everything') {
    return {
      name: `${stem}.json`,
      mimeType: 'application/json',
      content: accountJson({
        email: user.email,
        exportedAt: now.toISOString(),
        settings: readSettings(account),
        summaries: store.summaries.all(),
        findSummary: id => store.summaries.get(id),
        list: each => (each === 'sessions' ? sessions : store.list(each))
      })
    };
  }

  const write = kind === 'sessions' ? sessionsCsv : shotsCsv;

  return {
    name: `${stem}.csv`,
    mimeType: 'text/csv',
    content: write(sessions, createTableOptions(store, decimalMark, timeZone))
  };
}
