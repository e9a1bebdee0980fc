import { EventEmitter } from 'node:events';
import { inspect } from 'node:util';
import { createContext, runInContext, type Context } from 'node:vm';
import type { Device, SystemNotification } from './device';

/** Node has these, in some release. The app's Hermes does not. */
const MISSING_IN_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.NumberFormat.prototype.formatToParts',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly'
];

/** Enough for the message and the top of its stack. */
const MAX_FAULT_LENGTH = 600;

export interface Launch {
  link?: string;
  tapped?: SystemNotification;
}

type Task = (...parameters: unknown[]) => unknown;

export const ignore = () => undefined;

/** A native module's methods that have no effect worth keeping. */
export const ignoreCalls = (...names: string[]) =>
  Object.fromEntries(names.map(name => [name, async () => undefined]));

/** One run of the app, from its launch until it is killed. */
export class AppProcess {
  /** Carries the system's events to the stand-ins. */
  readonly system = new EventEmitter();
  appState = 'active';
  isAlive = true;
  private readonly timers = new Map<number, NodeJS.Timeout>();
  private lastTimerId = 0;
  private mainRuntime: Context | undefined;

  constructor(
    readonly device: Device,
    readonly launch: Launch
  ) {}

  readonly reportFault = (fault: unknown): void => {
    if (this.isAlive) {
      const report = typeof fault === 'string' ? fault : inspect(fault);

      this.device.faults.push(report.slice(0, MAX_FAULT_LENGTH));
    }
  };

  readonly guard = (task: () => unknown): void => {
    try {
      if (this.isAlive) {
        task();
      }
    } catch (error) {
      this.reportFault(error);
    }
  };

  private readonly wrapTimer =
    (start: (call: () => void, delayMs: number) => NodeJS.Timeout) =>
    (task: Task, delayMs = 0, ...parameters: unknown[]) => {
      if (this.isAlive) {
        this.timers.set(
          ++this.lastTimerId,
          start(() => this.guard(() => task(...parameters)), delayMs)
        );
      }

      return this.lastTimerId;
    };

  readonly setTimeout = this.wrapTimer(setTimeout);

  readonly requestFrame = (draw: (now: number) => void) =>
    this.setTimeout(() => draw(performance.now()), 16);

  /** A JavaScript runtime with what Hermes and React Native's host give it. */
  createRuntime(globals: object): Context {
    const clearTimer = (id: number) => clearTimeout(this.timers.get(id));
    const runtime = createContext({
      HermesInternal: { hasPromise: () => true },
      TextEncoder,
      atob,
      btoa,
      setTimeout: this.setTimeout,
      setInterval: this.wrapTimer(setInterval),
      requestAnimationFrame: this.requestFrame,
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
      ...globals
    });

    runInContext(
      MISSING_IN_HERMES.map(name => `delete ${name};`).join('') +
        'globalThis.global = globalThis;',
      runtime
    );

    this.mainRuntime ??= runtime.global;

    return runtime;
  }

  /** Plain data as the app's own objects, since libraries check prototypes. */
  copyIn<T>(data: T): T {
    return this.mainRuntime?.JSON.parse(JSON.stringify(data));
  }

  kill(): void {
    this.isAlive = false;
    this.timers.forEach(timer => clearTimeout(timer));
  }
}
