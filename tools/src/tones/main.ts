import { writeFileSync } from 'node:fs';
import { toneFiles } from './tone-files';

for (const { file, bytes } of toneFiles()) {
  writeFileSync(file, bytes);
}
