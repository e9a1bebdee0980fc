import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Script } from 'node:vm';
import { AppProcess, type Launch } from './app-process';
import { Device, type Os, type SystemNotification } from './device';
import { Fabric, type NativeView } from './stand-ins/fabric';
import { createAppRuntime } from './stand-ins/react-native';
import { findAddress, listShownViews, readName, readText } from './views';

const EXPORT = new URL('../../apps/mobile/dist-native/', import.meta.url);
const POLL_MS = 25;
const WAIT_MS = 20_000;
const QUIET_MS = 60;
/** A running timer never rests. */
const MAX_SETTLE_ROUNDS = 20;

const bundles: Partial<Record<Os, Script>> = {};

function compileBundle(os: Os): Script {
  const read = (path: string) => readFileSync(new URL(path, EXPORT), 'utf8');
  const filename: string = JSON.parse(read('metadata.json')).fileMetadata[os]
    .bundle;

  return new Script(read(filename), { filename });
}

/** Runs the release bundle, and uses it as a finger and the system would. */
export class Phone extends Device {
  private app = new AppProcess(this, {});
  private fabric = new Fabric(this.app);

  get text(): string {
    return readText(this.fabric.roots);
  }

  get views(): NativeView[] {
    return listShownViews(this.fabric.roots);
  }

  get address(): string | undefined {
    return findAddress(
      this.views.find(({ name }) => name === 'RCTText')?.fiber
    );
  }

  /** Kills the app if it runs, and launches it. */
  start(launch: Launch = {}): void {
    this.kill();
    this.app = new AppProcess(this, launch);
    this.fabric = new Fabric(this.app);

    const runtime = createAppRuntime(this.app, this.fabric);

    (bundles[this.os] ??= compileBundle(this.os)).runInContext(runtime, {
      displayErrors: false
    });
    runtime.RN$AppRegistry.runApplication('main', {
      rootTag: 1,
      initialProps: {},
      fabric: true
    });
  }

  kill(): void {
    this.app.kill();
  }

  uninstall(): void {
    this.kill();
    this.storeFiles.clear();

    if (this.os === 'android') {
      this.keychain.clear();
    }
  }

  async moveTo(state: 'active' | 'inactive' | 'background'): Promise<void> {
    this.app.system.emit('app-state', state);
    await this.settle();
  }

  /** Follows a deep link to an address under /app/. */
  async open(address: string): Promise<void> {
    this.app.system.emit('link', `shootingsport://app/${address}`);
    await this.settle();
    await this.waitFor(
      'the spinners to go',
      () =>
        !this.views.some(({ name }) =>
          /ActivityIndicator|ProgressBar/.test(name)
        )
    );
  }

  async tap(notification: SystemNotification): Promise<void> {
    this.app.system.emit('tap', notification);
    await this.settle();
  }

  async press(name: string): Promise<void> {
    const button = await this.find(name, view =>
      Boolean(view.fiber.memoizedProps?.onClick)
    );

    this.fabric.send(button, 'topClick');
    await this.settle();
  }

  async type(label: string, text: string): Promise<void> {
    const field = await this.find(label, view =>
      view.name.includes('TextInput')
    );

    this.fabric.send(field, 'topChange', { text, eventCount: 1 });
    await this.settle();
  }

  async see(text: string): Promise<void> {
    await this.waitFor(`"${text}"`, () => this.text.includes(text));
    await this.settle();
  }

  /** The last match, since sheets come after the screen that they cover. */
  private find(name: string, isOfKind: (view: NativeView) => boolean) {
    return this.waitFor(`a control named "${name}"`, () =>
      this.views
        .filter(
          view => isOfKind(view) && readName(view).split('\n').includes(name)
        )
        .at(-1)
    );
  }

  private async waitFor<T>(
    what: string,
    look: () => T | undefined | false
  ): Promise<T> {
    for (let waitedMs = 0; waitedMs < WAIT_MS; waitedMs += POLL_MS) {
      if (this.faults.length > 0) {
        throw new Error(`While waiting for ${what}: ${this.faults[0]}`);
      }

      const found = look();

      if (found) {
        return found;
      }

      await sleep(POLL_MS);
    }

    throw new Error(
      `Gave up waiting for ${what}. The screen says:\n${this.text}`
    );
  }

  private async settle(): Promise<void> {
    let commits = -1;

    for (
      let round = 0;
      round < MAX_SETTLE_ROUNDS && commits !== this.fabric.commits;
      round++
    ) {
      commits = this.fabric.commits;
      await sleep(QUIET_MS);
    }
  }
}
