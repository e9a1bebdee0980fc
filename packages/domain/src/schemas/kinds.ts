import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { ammoSchema } from './ammo.schema';
import { disciplineSchema } from './discipline.schema';
import { dismissalSchema } from './dismissal.schema';
import { ENTRY_PROBLEMS, recordId } from './fields';
import { documentSchema } from './document.schema';
import { firearmSchema } from './firearm.schema';
import { goalSchema } from './goal.schema';
import { importSchema } from './import.schema';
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
  goals: goalSchema,
  dismissals: dismissalSchema,
  recommendations: recommendationSchema,
  imports: importSchema
};

export type Kind = keyof typeof KIND_SCHEMAS;
export type Data<K extends Kind> = z.infer<(typeof KIND_SCHEMAS)[K]>;
export type Entity<K extends Kind> = Data<K> & { id: string };

export const KINDS = Object.keys(KIND_SCHEMAS) as Kind[];

const UNKNOWN_KIND_SCHEMA = z.looseObject({});

export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
}

/** The name of a kind or a setting, or an id, as a later release may make them. */
export const PLAIN_NAME = /^[a-z\d][\w-]{0,63}$/i;

export function isKind(name: string): name is Kind {
  return Object.hasOwn(KIND_SCHEMAS, name);
}

export function assertRecordId(kind: string, id: string): void {
  if (kind === 'settings' || !isKind(kind)) {
    if (!PLAIN_NAME.test(id)) {
      throw new InvalidRecordError('id: Expected letters, digits and dashes.');
    }

    return;
  }

  const { data, error } = recordId.safeParse(id);

  // References are stored in lower case, so none could name any other id.
  if (data !== id) {
    throw new InvalidRecordError(
      `id: ${error?.issues[0]?.message ?? 'Expected lower case.'}`
    );
  }
}

function describeIssues(error: z.ZodError | undefined, field: string) {
  return (error?.issues ?? []).map(
    ({ path, message }) => `${path.join('.') || field}: ${message}`
  );
}

function checkRecord(kind: string, id: string, data: unknown) {
  const { data: record, error } = (
    isKind(kind) ? KIND_SCHEMAS[kind] : UNKNOWN_KIND_SCHEMA
  ).safeParse(data);
  const settingError =
    record && kind === 'settings' && isSettingKey(id) && 'value' in record
      ? settingsSchema.shape[id].safeParse(record.value).error
      : undefined;

  return {
    record,
    problems: describeIssues(error ?? settingError, error ? kind : id)
  };
}

export function countProblems(kind: Kind, id: string, data: object): number {
  return checkRecord(kind, id, data).problems.length;
}

function parseUnlessRefused<K extends Kind>(
  kind: K,
  id: string,
  data: unknown,
  stored: object | null | undefined,
  excused: readonly string[]
): Data<K> {
  assertRecordId(kind, id);

  const { record, problems } = checkRecord(kind, id, data);

  if (problems.length === 0) {
    return record as Data<K>;
  }

  const accepted = stored ? checkRecord(kind, id, stored).problems : [];
  const problem = problems.find(
    each => !accepted.includes(each) && !excused.some(end => each.endsWith(end))
  );

  if (problem) {
    throw new InvalidRecordError(problem);
  }

  return pick(
    data as Record<string, unknown>,
    Object.keys(KIND_SCHEMAS[kind].shape)
  ) as Data<K>;
}

/**
 * The record as it may be stored, without unknown fields. Throws an error that names the field,
 * unless `stored` has the same fault: that is a value which only a later release knows.
 */
export function parseRecord<K extends Kind>(
  kind: K,
  id: string,
  data: unknown,
  stored?: object | null
): Data<K> {
  return parseUnlessRefused(kind, id, data, stored, []);
}

/** As `parseRecord`, for a copy of what a device or an export already holds. */
export function parseRecordCopy<K extends Kind>(
  kind: K,
  id: string,
  data: unknown,
  stored?: object | null
): Data<K> {
  return parseUnlessRefused(kind, id, data, stored, ENTRY_PROBLEMS);
}
