import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { shotRows, SIGHTERS } from '@shooting/testing/files/siusdata-text';
import { inspectRangeFile } from '../../src/inspect/range-file';

test('a range file prints its cards, dated by the year and zone', async context => {
  const folder = await mkdtemp(join(tmpdir(), 'range-file-'));
  const path = join(folder, 'club.csv');

  context.after(() => rm(folder, { recursive: true }));
  await writeFile(path, [...shotRows(5, SIGHTERS), ...shotRows(30)].join('\n'));

  assert.deepEqual(
    await inspectRangeFile(path, { year: '2025', zone: 'Europe/Madrid' }),
    {
      format: 'siusdata',
      cards: [
        {
          startNumber: 7,
          lane: 3,
          disciplineCode: '25m-pistol',
          shotCount: 30,
          warmupShots: 5,
          total: 270,
          totalRings: 270,
          innerTens: 0,
          date: '2025-03-10T08:43:20.000Z'
        }
      ]
    }
  );
  await assert.rejects(inspectRangeFile(path, { year: '25' }), /--year/);
  await assert.rejects(inspectRangeFile(path, { zone: 'Madrid' }), /--zone/);
});
