import type { FirearmKind } from '../schemas/firearm.schema';
import { isPellet } from './calibres';
import type { Firearm } from './gear-records';
import { nameKey } from './names';

type Described = Pick<Firearm, 'type' | 'calibre' | 'kind'>;

const TYPE_WORDS: readonly (readonly [RegExp, FirearmKind])[] = [
  [/\b(air|aire|airgun|co2|pcp)\b/, 'air'],
  [/shotgun|escopeta/, 'shotgun'],
  [/rifle|carbine|carabina|fusil|larga/, 'rifle'],
  [/pistol|revolver|handgun|corta/, 'handgun']
];

/** What the user chose, or else what the calibre or the type says. */
export function getFirearmKind({
  kind,
  type,
  calibre
}: Described): FirearmKind | undefined {
  const words = nameKey(type);

  return (
    kind ??
    (isPellet(calibre)
      ? 'air'
      : TYPE_WORDS.find(([pattern]) => pattern.test(words))?.[1])
  );
}
