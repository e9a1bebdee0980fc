import { createHash } from 'node:crypto';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  scratchFolder,
  spawnServer,
  type ServerProcess
} from '@shooting/server/server-process';

const EXPORT = new URL('../../apps/mobile/dist-web', import.meta.url);
const ENTRY = /(?<=src="\/app\/)[^"]+\/index-\w+\.js/;

const hash = (text: string, encoding: 'hex' | 'base64') =>
  createHash('sha256').update(text).digest(encoding);

/** A server that can be killed, restarted and upgraded at one address. */
export class ClubServer {
  url = '';
  private process: ServerProcess | undefined;
  private readonly dataDir = scratchFolder();
  private readonly webDir = scratchFolder();

  constructor(private readonly env: Record<string, string>) {
    cpSync(EXPORT, this.webDir, {
      recursive: true,
      filter: path => !/\.(br|gz)$/.test(path)
    });
  }

  get pid() {
    return this.process?.pid;
  }

  async start(): Promise<void> {
    this.process ??= await spawnServer({
      ...this.env,
      DATA_DIR: this.dataDir,
      WEB_DIR: this.webDir,
      PORT: this.url ? new URL(this.url).port : '0'
    });
    this.url = this.process.url;
  }

  async stop(): Promise<void> {
    await this.process?.stop('SIGKILL');
    this.process = undefined;
  }

  /** Replaces the app's main script, as a build would, with one that sets `window.release`. */
  publish(release: string): void {
    const page = this.read('index.html');
    const [entry = ''] = ENTRY.exec(page) ?? [];
    const script = `${this.read(entry)}\nwindow.release = '${release}';`;
    const newEntry = entry.replace(/\w{32}/, hash(script, 'hex').slice(0, 32));
    const newPage = page.replace(entry, newEntry);

    rmSync(join(this.webDir, entry));
    this.write(newEntry, script);
    this.write('index.html', newPage);
    this.write(
      'sw.js',
      this.read('sw.js')
        .replace(entry, newEntry)
        .replace(hash(page, 'hex'), hash(newPage, 'hex'))
        .replace(hash(page, 'base64'), hash(newPage, 'base64'))
    );
  }

  read(path: string): string {
    return readFileSync(join(this.webDir, path), 'utf8');
  }

  write(path: string, text: string): void {
    writeFileSync(join(this.webDir, path), text);
  }
}
