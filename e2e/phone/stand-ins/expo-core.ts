type Listener = (event: unknown) => void;

/** The base of expo-modules-core's native modules and shared objects. */
export class NativeEmitter {
  #listeners = new Set<{ name: string; listener: Listener }>();

  addListener(name: string, listener: Listener) {
    const entry = { name, listener };

    this.#listeners.add(entry);

    return { remove: () => void this.#listeners.delete(entry) };
  }

  removeAllListeners(name: string): void {
    this.#listeners = new Set(
      [...this.#listeners].filter(entry => entry.name !== name)
    );
  }

  emit(name: string, event?: unknown): void {
    [...this.#listeners]
      .filter(entry => entry.name === name)
      .forEach(({ listener }) => listener(event));
  }
}

export const createExpoModule = (members: object = {}) =>
  Object.assign(
    new NativeEmitter(),
    { __expo_module_name__: 'StandIn' },
    members
  );
