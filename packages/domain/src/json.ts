function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** As it would be stored: without undefined fields. */
export function toJson<T>(value: T): T {
  return value === undefined ? value : (JSON.parse(JSON.stringify(value)) as T);
}

/** The order of fields does not matter, and an undefined field equals a missing one. */
export function isSameJson(a: unknown, b: unknown): boolean {
  if (a === b || !isObject(a) || !isObject(b)) {
    return a === b;
  }

  if (Array.isArray(a) || Array.isArray(b)) {
    return (
      Array.isArray(a) &&
      Array.isArray(b) &&
      a.length === b.length &&
      a.every((item, at) => isSameJson(item, b[at]))
    );
  }

  return (
    Object.keys(a).every(key => isSameJson(a[key], b[key])) &&
    Object.keys(b).every(key => b[key] === undefined || a[key] !== undefined)
  );
}

export function listChangedFields<Data extends object>(
  before: Data,
  after: Data
): (keyof Data & string)[] {
  return (
    Object.keys({ ...before, ...after }) as (keyof Data & string)[]
  ).filter(field => !isSameJson(before[field], after[field]));
}
