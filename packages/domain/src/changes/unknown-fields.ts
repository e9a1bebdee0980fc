import { isKind, KIND_SCHEMAS, type Kind } from '../schemas/kinds';
import {
  getFieldTree,
  isFields,
  readField,
  type FieldTree
} from './field-tree';
import { matchItems } from './match-items';

function findInner(tree: FieldTree, name: string): FieldTree | undefined {
  return 'fields' in tree
    ? tree.fields.get(name)
    : 'item' in tree
      ? tree.item
      : tree;
}

function hasUnknown(tree: FieldTree | undefined, value: unknown): boolean {
  return (
    !tree ||
    (tree.type !== 'value' &&
      typeof value === 'object' &&
      value !== null &&
      Object.entries(value).some(([name, inner]) =>
        hasUnknown(findInner(tree, name), inner)
      ))
  );
}

function copyUnknown(
  tree: FieldTree | undefined,
  from: unknown,
  to: unknown
): unknown {
  if (!tree) {
    return from;
  }

  if (!hasUnknown(tree, from)) {
    return to;
  }

  if (tree.type === 'list' && Array.isArray(from) && Array.isArray(to)) {
    return matchItems(from, to).map((place, at) =>
      copyUnknown(tree.item, from[place], to[at])
    );
  }

  if (!isFields(from) || !isFields(to)) {
    return to;
  }

  const copied = Object.entries(from)
    .map(([name, value]) => [
      name,
      copyUnknown(findInner(tree, name), value, readField(to, name))
    ])
    .filter(([, value]) => value !== undefined);

  return { ...to, ...Object.fromEntries(copied) };
}

/** `record` with the fields of `from`, at any depth, that this release does not know. */
export function withUnknownFields<T extends object>(
  kind: Kind,
  record: T,
  from: object | null | undefined
): T {
  return isKind(kind)
    ? (copyUnknown(getFieldTree(KIND_SCHEMAS[kind]), from, record) as T)
    : record;
}
