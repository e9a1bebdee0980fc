/** A C++ object as JavaScript sees it. A method that is not given returns another such object. */
export function createHostObject<T extends object>(members = {} as T): T {
  return new Proxy(members, {
    has: () => true,
    get: (target, name) =>
      name in target || typeof name === 'symbol' || /^(_|then$)/.test(name)
        ? Reflect.get(target, name)
        : () => createHostObject()
  });
}
