import { z } from 'zod';
import { disciplineCode, freeText, timeZone } from './fields';

/** Each setting syncs as a record of its own, so two devices never clash over different ones. */
export const settingsSchema = z.object({
  mainDiscipline: disciplineCode.nullable(),
  units: z.enum(['metric', 'imperial']),
  currency: z.string().regex(/^[A-Z]{3}$/),
  language: z.enum(['system', 'en', 'es']),
  theme: z.enum(['system', 'light', 'dark']),
  hand: z.enum(['right', 'left']),
  reminderLeadDays: z.array(z.int().min(0).max(730)).max(6),
  /** From 1, January. */
  seasonStartMonth: z.int().min(1).max(12),
  timeZone,
  /** The discipline that the user chose for each unknown scoreboard exercise name. */
  exerciseDisciplines: z.record(freeText, disciplineCode),
  startNumber: z.int().min(0).nullable(),
  /** The lost accounts whose data was carried over into this one. */
  formerUserIds: z.array(z.string().max(100)).max(50)
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingKey = keyof Settings;

export const DEFAULT_SETTINGS: Settings = {
  mainDiscipline: null,
  units: 'metric',
  currency: 'EUR',
  language: 'system',
  theme: 'system',
  hand: 'right',
  reminderLeadDays: [60, 30, 7],
  seasonStartMonth: 1,
  timeZone: 'Europe/Madrid',
  exerciseDisciplines: {},
  startNumber: null,
  formerUserIds: []
};

/** A setting's record: its id is the setting's key, whose schema above checks the value. */
export const settingSchema = z.object({
  value: z.custom<z.core.util.JSONType>()
});

export function isSettingKey(key: string): key is SettingKey {
  return Object.keys(DEFAULT_SETTINGS).includes(key);
}

/** Settings that this version does not know are left out. */
export function settingsFrom(
  records: readonly { id: string; value: unknown }[]
): Settings {
  const known = records.filter(
    ({ id, value }) =>
      isSettingKey(id) && settingsSchema.shape[id].safeParse(value).success
  );

  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(known.map(({ id, value }) => [id, value]))
  };
}
