import { inspect } from 'node:util';
import { runInContext, type Context } from 'node:vm';
import { ignore, type AppProcess } from '../app-process';

/** Builds a value's copy inside one runtime. */
type Unpack = (runtime: Context) => unknown;
type Callable = (...parameters: unknown[]) => unknown;

const unpackers = new WeakMap<object, Unpack>();

function pack(build: Unpack): object {
  const packed = { __serializableRef: true };

  unpackers.set(packed, build);

  return packed;
}

function unpack<T = unknown>(packed: object | undefined, runtime: Context): T {
  // An array's holes come unpacked.
  const build = packed === undefined ? ignore : unpackers.get(packed);

  if (!build) {
    throw new Error(`[Worklets] Not serialized: ${inspect(packed)}`);
  }

  return build(runtime) as T;
}

/** The value is built once in each runtime, so it keeps its identity there. */
function retain(build: Unpack): Unpack {
  const copies = new Map<Context, unknown>();

  return runtime =>
    copies.get(runtime) ?? copies.set(runtime, build(runtime)).get(runtime);
}

const copyObject =
  (fields: Record<string, object>): Unpack =>
  runtime =>
    runtime.Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        name,
        unpack(value, runtime)
      ])
    );
const copyArray =
  (items: object[]): Unpack =>
  runtime =>
    runtime.Array.from(items, (item: object) => unpack(item, runtime));

const packAsIs = (value?: unknown) => pack(() => value);
const packCode = (fields: Record<string, object>) =>
  pack(retain(runtime => runtime.__valueUnpacker(copyObject(fields)(runtime))));

const SERIALIZERS = {
  ...Object.fromEntries(
    ['String', 'Number', 'Boolean', 'BigInt', 'Undefined', 'HostObject'].map(
      type => [`createSerializable${type}`, packAsIs]
    )
  ),
  createSerializableNull: () => packAsIs(null),
  createSerializableArray: (items: object[]) => pack(copyArray(items)),
  createSerializableObject: (fields: Record<string, object>, isKept: boolean) =>
    pack(isKept ? retain(copyObject(fields)) : copyObject(fields)),
  createSerializableLEGACY: (fields: Record<string, object>) =>
    pack(copyObject(fields)),
  createSerializableWorklet: packCode,
  createSerializableInitializer: packCode,
  createSerializableSet: (items: object[]) =>
    pack(runtime => new runtime.Set(copyArray(items)(runtime))),
  createSerializableMap: (keys: object[], values: object[]) =>
    pack(runtime => {
      const copies = values.map(value => unpack(value, runtime));

      return new runtime.Map(
        keys.map((key, at) => [unpack(key, runtime), copies[at]])
      );
    }),
  createSerializableRegExp: (pattern: string, flags: string) =>
    pack(runtime => new runtime.RegExp(pattern, flags))
};

/**
 * react-native-worklets' native half. Worklets run from their own source text
 * in a second runtime, so one that calls a plain function fails as on a phone.
 */
export function createWorkletsModule(app: AppProcess, main: Context) {
  const uiContext = app.createRuntime({
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    __DEV__: false,
    _WORKLET: true,
    __nativeRequestAnimationFrame: app.requestFrame,
    performance,
    _getAnimationTimestamp: () => performance.now(),
    _toString: String,
    _measure: () => null,
    _updateProps: ignore,
    _dispatchCommand: ignore,
    _maybeFlushUIUpdatesQueue: ignore,
    ...Object.fromEntries(
      Object.entries(SERIALIZERS).map(([name, serialize]) => [
        `_${name}`,
        serialize
      ])
    )
  });
  const ui: Context = uiContext.global;
  const remoteFunctions = new WeakMap<object, Callable>();

  function runOnUi(worklet: object): unknown {
    const result = unpack<Callable>(worklet, ui)();

    ui.__callMicrotasks?.();

    return result;
  }

  const runOnUISync = (worklet: object) =>
    unpack(runOnUi(worklet) as object, main);

  const createModule = (caller: Context) => {
    const readCell = ({ cell }: { cell: { value: object } }) =>
      unpack(cell.value, caller);

    return {
      ...SERIALIZERS,
      // Each unpacker comes as its code, location and source map.
      loadUnpackers: (...parts: string[]) =>
        parts
          .filter((_, at) => at % 3 === 0)
          .forEach(code => runInContext(`(${code})()`, uiContext)),
      createSerializableNonWorkletFunction: (original: Callable) =>
        pack(runtime => {
          if (runtime === main) {
            return original;
          }

          const guard = runtime.__remoteFunctionUnpacker(original.name);

          remoteFunctions.set(guard, original);
          unpackers.set(guard, target => (target === main ? original : guard));

          return guard;
        }),
      createShareable: (
        _host: number,
        initial: object,
        _isSync: boolean,
        decorate: object
      ) =>
        pack(
          retain(() =>
            ui.__shareableHostUnpacker(
              unpack(initial, ui),
              unpack(decorate, ui)
            )
          )
        ),
      createSynchronizable(value: object) {
        const cell = { value };

        return Object.assign(
          pack(runtime => runtime.__synchronizableUnpacker({ cell })),
          { cell }
        );
      },
      synchronizableGetDirty: readCell,
      synchronizableGetBlocking: readCell,
      synchronizableSetBlocking(
        { cell }: { cell: { value: object } },
        value: object
      ) {
        cell.value = value;
      },
      synchronizableLock: ignore,
      synchronizableUnlock: ignore,
      runOnUISync,
      runOnRuntimeSyncWithId: (_id: number, worklet: object) =>
        runOnUISync(worklet),
      scheduleOnRuntimeWithId: (_id: number, worklet: object) =>
        app.setTimeout(() => runOnUi(worklet)),
      scheduleOnUI: (worklets: object) =>
        app.setTimeout(() => {
          unpack<Callable[]>(worklets, ui).forEach(app.guard);
          ui.__callMicrotasks();
        }),
      scheduleOnRN: (guard: object, parameters?: object) =>
        app.setTimeout(() =>
          remoteFunctions.get(guard)?.(
            ...(parameters ? unpack<unknown[]>(parameters, main) : [])
          )
        ),
      registerCustomSerializable: ignore,
      getStaticFeatureFlag: () => false,
      setDynamicFeatureFlag: ignore,
      getUIRuntimeHolder: () => ({}),
      getUISchedulerHolder: () => ({})
    };
  };

  ui.__workletsModuleProxy = createModule(ui);

  return createModule(main);
}
