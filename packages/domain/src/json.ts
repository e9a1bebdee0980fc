import { isEqual } from 'es-toolkit/predicate';

/** As it would be stored: without undefined fields. */
export function toJson<T>(value: T): T {
  return value === undefined ? value : (JSON.parse(JSON.stringify(value)) as T);
}

/** The order of fields does not matter, and an undefined field equals a missing one. */
export function isSameJson(a: unknown, b: unknown): boolean {
  return a === b || isEqual(toJson(a), toJson(b));
}
