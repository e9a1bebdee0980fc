import { z } from 'zod';
import type { Kind } from '../schemas/kinds';

export type Fields = Record<string, unknown>;

/** How one kind of record looks to other programs. */
export interface PublicShape<Stored> {
  /** The fields that are sent; a change may leave out any of them. */
  sent: z.ZodObject;
  /** The fields that are only read. */
  computed: z.ZodRawShape;
  toPublic(id: string, stored: Stored): Fields;
  /** Lays checked fields over the stored record, if there is one. The result is still to be validated. */
  toStored(
    sent: Fields,
    stored: Stored | undefined,
    timeZone: string,
    referenced?: Fields
  ): Fields;
  /** Another record that `toStored` needs. */
  findReference?(sent: Fields): { kind: Kind; id: string } | undefined;
}

/** Programs write null for "none", so an optional field takes it. In a change it clears the field. */
export function acceptingNulls<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(
    Object.fromEntries(
      Object.entries(shape).map(([name, field]) => [
        name,
        field instanceof z.ZodOptional ? field.nullable() : field
      ])
    ) as Shape
  );
}

export function withoutNulls<T extends object>(fields: T): T {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value != null)
  ) as T;
}

/** For a kind that is stored as it is sent. */
export function plainShape(
  stored: z.ZodObject,
  computed: z.ZodRawShape = {}
): PublicShape<Fields> {
  return {
    sent: acceptingNulls(stored.shape),
    computed,
    toPublic: (_id, record) => record,
    toStored: (sent, record) => withoutNulls({ ...record, ...sent })
  };
}

const money = z.number().min(0).max(1_000_000_000);

/** For a kind with an amount, which is sent as a decimal number and stored as `<name>Cents`. */
export function shapeWithMoney(
  stored: z.ZodObject,
  name: string
): PublicShape<Fields> {
  const centsName = `${name}Cents`;
  const { [centsName]: _cents, ...others } = stored.shape;
  const plain = plainShape(z.object({ ...others, [name]: money.optional() }));

  function toPublic(_id: string, { [centsName]: cents, ...record }: Fields) {
    return typeof cents === 'number'
      ? { ...record, [name]: cents / 100 }
      : record;
  }

  return {
    ...plain,
    toPublic,
    toStored(sent, record, timeZone) {
      const { [name]: amount, ...merged } = plain.toStored(
        sent,
        record && toPublic('', record),
        timeZone
      );

      // 1.005 × 100 is 100.49999999999999, so the noise goes before rounding.
      return typeof amount === 'number'
        ? { ...merged, [centsName]: Math.round(+(amount * 100).toFixed(4)) }
        : merged;
    }
  };
}
