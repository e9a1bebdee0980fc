import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const ROOT = join(import.meta.dirname, '../../..');
const REAL_DATA_DIR = process.env.REAL_DATA_DIR;

const inspectGroups = (file: string) =>
  spawnSync('npm', ['run', '-s', 'inspect', '--', 'groups', file], {
    cwd: ROOT,
    encoding: 'utf8'
  });

test(
  'every real group agrees with its reference figures to 0.01',
  { skip: !REAL_DATA_DIR && 'REAL_DATA_DIR is not set' },
  () => {
    const file = join(REAL_DATA_DIR ?? '', 'groups.json');
    const groups: {
      name: string;
      expected: Record<string, number | number[]>;
    }[] = JSON.parse(readFileSync(file, 'utf8'));
    const printed = JSON.parse(inspectGroups(file).stdout);

    assert.ok(groups.length > 0);
    assert.equal(printed.length, groups.length);
    groups.forEach(({ name, expected }, at) => {
      for (const [figure, wanted] of Object.entries(expected)) {
        const found = [printed[at][figure]].flat();

        [wanted]
          .flat()
          .forEach((value, axis) =>
            assert.ok(
              Math.abs(found[axis] - value) <= 0.01,
              `${name} ${figure}: ${found} against ${wanted}`
            )
          );
      }
    });
  }
);

test('a file that holds no groups gets a message and exit code 1', () => {
  const { status, stdout, stderr } = inspectGroups('package.json');

  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /package\.json: Not a list of groups/);
});
