import type { Format } from '../../format';
import { readAllRows } from '../../open/csv';
import { looksLikeLog } from '../../sheet/guess-layout';

export const ownSheet: Format = {
  name: 'sheet',
  recognises: ({ firstRows, tabs }) =>
    looksLikeLog(firstRows) || tabs.some(({ rows }) => looksLikeLog(rows)),
  *read(file) {
    return {
      kind: 'sheets',
      tables:
        file.tabs.length > 0
          ? file.tabs.filter(({ rows }) => looksLikeLog(rows))
          : [{ rows: yield* readAllRows(file, { fatal: true }) }]
    };
  }
};
