import type { z } from 'zod';
import { ammoSchema } from './ammo.schema';
import { disciplineSchema } from './discipline.schema';
import { dismissalSchema } from './dismissal.schema';
import { recordId } from './fields';
import { documentSchema } from './document.schema';
import { firearmSchema } from './firearm.schema';
import { licenceSchema } from './licence.schema';
import { maintenanceSchema } from './maintenance.schema';
import { purchaseSchema } from './purchase.schema';
import { recommendationSchema } from './recommendation.schema';
import { sessionSchema } from './session.schema';
import { isSettingKey, settingSchema, settingsSchema } from './settings.schema';
import { sightSchema } from './sight.schema';

/** Everything that syncs. A new kind is a schema and a line here. */
export const KIND_SCHEMAS = {
  settings: settingSchema,
  sessions: sessionSchema,
  firearms: firearmSchema,
  ammo: ammoSchema,
  purchases: purchaseSchema,
  maintenance: maintenanceSchema,
  sights: sightSchema,
  documents: documentSchema,
  licences: licenceSchema,
  disciplines: disciplineSchema,
  dismissals: dismissalSchema,
  recommendations: recommendationSchema
};

export type Kind = keyof typeof KIND_SCHEMAS;
export type Data<K extends Kind> = z.infer<(typeof KIND_SCHEMAS)[K]>;
export type Entity<K extends Kind> = Data<K> & { id: string };

export const KINDS = Object.keys(KIND_SCHEMAS) as Kind[];

export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
}

function parsed<T>(result: z.ZodSafeParseResult<T>, field: string): T {
  if (result.success) {
    return result.data;
  }

  const [issue] = result.error.issues;

  throw new InvalidRecordError(
    `${issue?.path.join('.') || field}: ${issue?.message}`
  );
}

export function assertRecordId(kind: Kind, id: string): void {
  if (kind !== 'settings') {
    // References are stored in lower case, so none could name any other id.
    if (parsed(recordId.safeParse(id), 'id') !== id) {
      throw new InvalidRecordError('id: Expected lower case.');
    }
  } else if (!isSettingKey(id)) {
    throw new InvalidRecordError('id: Unknown setting.');
  }
}

/** The record as it may be stored, without unknown fields. Throws an error that names the field. */
export function parseRecord<K extends Kind>(
  kind: K,
  id: string,
  data: unknown
): Data<K> {
  assertRecordId(kind, id);

  const record = parsed<object>(KIND_SCHEMAS[kind].safeParse(data), kind);

  if (isSettingKey(id) && 'value' in record) {
    parsed<unknown>(settingsSchema.shape[id].safeParse(record.value), id);
  }

  return record as Data<K>;
}
