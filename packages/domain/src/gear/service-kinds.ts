import { nameKey } from './names';

/** The kinds of work that the app suggests. A log keeps the word that was picked, in whichever language. */
export const USUAL_SERVICE_KINDS = {
  en: {
    cleaning: 'Cleaning',
    inspection: 'Inspection',
    springs: 'Springs',
    seals: 'Seals',
    repair: 'Repair'
  },
  es: {
    cleaning: 'Limpieza',
    inspection: 'Revisión',
    springs: 'Muelles',
    seals: 'Juntas',
    repair: 'Reparación'
  }
};

const USUAL_KEYS = new Map(
  Object.values(USUAL_SERVICE_KINDS).flatMap(names =>
    Object.entries(names).map(([key, name]) => [nameKey(name), key] as const)
  )
);

/** Equal for the same kind of work, whatever its case and accents and, for a suggested one, its language. */
export function serviceKindKey(kind: string): string {
  const key = nameKey(kind);

  return USUAL_KEYS.get(key) ?? key;
}
