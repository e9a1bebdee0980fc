import { createHash } from 'node:crypto';
import {
  copyFile,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile
} from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|ico|m?js|json|svg|ttf|wasm|webmanifest)$/;

/** What Sign-in waits for. Only these are worth Brotli's top quality, which takes many times as long. */
const FIRST_LOAD = /^index-|\.ttf$/;

/** Browsers accept Brotli only over HTTPS. */
const ENCODERS = {
  br: (content: Buffer, name: string) =>
    promisify(brotliCompress)(content, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: FIRST_LOAD.test(name) ? 11 : 9
      }
    }),
  gz: (content: Buffer) => promisify(gzip)(content, { level: 9 })
};

/** Writes a .br and a .gz beside each file. The cache keeps the last build's, by content. */
export async function precompress(
  files: readonly string[],
  cacheDir: string
): Promise<void> {
  await mkdir(cacheDir, { recursive: true });

  const cached = await readdir(cacheDir);
  const unused = new Set(cached);

  async function compress(file: string): Promise<void> {
    const content = await readFile(file);
    const hash = createHash('sha256').update(content).digest('hex');

    for (const [extension, encode] of Object.entries(ENCODERS)) {
      const name = `${hash}.${extension}`;
      const copy = join(cacheDir, name);

      if (!cached.includes(name)) {
        // An interrupted build must not leave half a file under its final name.
        const partial = `${copy}.${basename(file)}`;

        await writeFile(partial, await encode(content, basename(file)));
        await rename(partial, copy);
      }

      unused.delete(name);
      await copyFile(copy, `${file}.${extension}`);
    }
  }

  await Promise.all(
    files.filter(file => COMPRESSIBLE.test(file)).map(compress)
  );
  await Promise.all([...unused].map(name => rm(join(cacheDir, name))));
}
