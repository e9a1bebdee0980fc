import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { toneFiles } from '../../src/tones/tone-files';

test('the bundled tones are the ones that the script writes', () => {
  for (const { file, bytes } of toneFiles()) {
    assert.ok(readFileSync(file).equals(bytes), `${file} is out of date`);
  }
});
