import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Inspector } from './inspector';

/** Loaded on demand, so that one kind does not pay for another's libraries. */
const INSPECTORS = new Map<string, () => Promise<Inspector>>([
  ['groups', async () => (await import('./groups')).inspectGroups],
  ['range-file', async () => (await import('./range-file')).inspectRangeFile],
  ['results', async () => (await import('./results')).inspectResults],
  ['photo', async () => (await import('./photo')).inspectPhoto]
]);

const USAGE = `Usage: inspect ${[...INSPECTORS.keys()].join('|')} FILE... [--year YEAR] [--zone ZONE] [--shots] [--locale LOCALE] [--discipline CODE] [--face FACE]`;

function complain(error: unknown, subject?: string): void {
  const message = error instanceof Error ? error.message : String(error);

  console.error(subject ? `${subject}: ${message}` : message);
  process.exitCode = 1;
}

async function inspect(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      year: { type: 'string' },
      zone: { type: 'string' },
      shots: { type: 'boolean' },
      locale: { type: 'string' },
      discipline: { type: 'string' },
      face: { type: 'string' }
    }
  });
  const [kind = '', ...files] = positionals;
  const inspector = await INSPECTORS.get(kind)?.();

  if (!inspector || files.length === 0) {
    throw new Error(USAGE);
  }

  for (const file of files) {
    // npm runs scripts from the repository's root and names the caller's folder in INIT_CWD.
    await inspector(
      resolve(process.env.INIT_CWD ?? '.', file),
      values,
      message => complain(message, file)
    ).then(
      result => console.log(JSON.stringify(result)),
      error => complain(error, file)
    );
  }
}

await inspect().catch(complain);
