import type { z } from 'zod';

export type Fields = Record<string, unknown>;

/** How a schema nests. A field that an object's tree lacks is unknown to this release. */
export type FieldTree =
  | { type: 'object'; fields: Map<string, FieldTree>; tag?: string }
  | { type: 'map' | 'list'; item: FieldTree }
  | { type: 'set' | 'value' };

export const VALUE: FieldTree = { type: 'value' };

const trees = new WeakMap<object, FieldTree>();

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A map's keys are the user's text, so "constructor" must not find the prototype's. */
export function readField(value: unknown, name: string): unknown {
  return isFields(value) && Object.hasOwn(value, name)
    ? value[name]
    : undefined;
}

function joinOptions(def: z.core.$ZodUnionDef): FieldTree {
  const fields = def.options
    .map(getFieldTree)
    .flatMap(tree => (tree.type === 'object' ? [...tree.fields] : []));
  const { discriminator: tag } = def as { discriminator?: string };

  return fields.length > 0
    ? { type: 'object', fields: new Map(fields), tag }
    : VALUE;
}

function buildTree(schema: z.core.$ZodType): FieldTree {
  const { def } = (schema as z.core.$ZodTypes)._zod;

  switch (def.type) {
    case 'object':
      return {
        type: 'object',
        fields: new Map(
          Object.entries(def.shape).map(([name, field]) => [
            name,
            getFieldTree(field)
          ])
        )
      };
    case 'record':
      return { type: 'map', item: getFieldTree(def.valueType) };
    case 'array':
      return { type: 'list', item: getFieldTree(def.element) };
    case 'union':
      return joinOptions(def);
    default:
      return 'innerType' in def ? getFieldTree(def.innerType) : VALUE;
  }
}

export function getFieldTree(schema: z.core.$ZodType): FieldTree {
  const tree = trees.get(schema) ?? buildTree(schema);

  trees.set(schema, tree);

  return tree;
}
