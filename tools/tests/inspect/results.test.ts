import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { inspectRangeFile } from '../../src/inspect/range-file';
import { inspectResults } from '../../src/inspect/results';

test('a sheet prints its sessions by the locale and discipline, and its bad rows', async context => {
  const folder = await mkdtemp(join(tmpdir(), 'results-'));
  const path = join(folder, 'log.csv');

  context.after(() => rm(folder, { recursive: true }));
  await writeFile(path, 'Date,Score\n11/05/2019,528-4x\n12/05/2019,DNF');

  assert.deepEqual(
    await inspectResults(path, { locale: 'en-US', discipline: '50m-pistol' }),
    {
      sessions: [
        {
          day: '2019-11-05',
          disciplineCode: '50m-pistol',
          shotCount: 60,
          total: 528,
          innerTens: 4
        }
      ],
      problems: [{ row: 3, message: '"DNF" is not a total.' }]
    }
  );
  await assert.rejects(inspectResults(path, { locale: '?' }), /--locale/);
  await assert.rejects(
    inspectResults(path, { discipline: 'trap' }),
    /--discipline/
  );
  await assert.rejects(inspectRangeFile(path, {}), /inspect results/);
});
