import { LIMITS } from '@shooting/domain/limits';
import { nameKey } from '@shooting/domain/gear/names';
import {
  MAX_DRY_FIRE_MIN,
  type Annotations
} from '@shooting/domain/schemas/session.schema';
import { parseNumber } from '../cards/printed-values';
import type { RowCells } from './read-rows';
import { readShotCount } from './read-score';

export const YES =
  /^(?:y|yes|s|si|x|1|true|verdadero|✓|match|competition|competicion|comp\.?|tirada|oficial)$/;
export const NO = /^(?:n|no|0|false|falso)$|^(?:train|practi[cs]|entren)/;
const RANK =
  /^#?(\d{1,5})(?:[.,]00?)?\D{0,3}?(?:\s*(?:\/|de|of)\s*(\d{1,5}))?$/i;
const LEVELS = [
  ['international', /interna[ct]ional/],
  ['national', /na[ct]ional/],
  ['regional', /regional|autonomic|provincial|territorial/],
  ['club', /club|social|local/]
] as const;

/** A match column says yes or no, or names the match. */
function readMatch(cells: RowCells) {
  const filled = (['match', 'matchName'] as const).filter(role =>
    cells.get(role)
  );
  const getKey = (role: (typeof filled)[number]) => nameKey(cells.get(role));
  const isDenied = filled.some(role => NO.test(getKey(role)));
  const named = filled.filter(role => !YES.test(getKey(role))).at(-1);

  return {
    isDenied,
    isStated: filled.length > 0,
    name: named && !isDenied ? cells.getText(named) : undefined
  };
}

/** What a row says besides its score. */
export function readAnnotations(cells: RowCells): Annotations {
  const match = readMatch(cells);
  const [, rank, outOf] = RANK.exec(cells.get('rank')) ?? [];
  const level = cells.get('matchLevel');
  const dryFireMin = parseNumber(cells.get('dryFire') || '0', true);
  const isMatch = !match.isDenied && (match.isStated || Number(rank) > 0);
  // "DNF" or "Oro" is no rank, but is worth keeping.
  const notes = [
    cells.getText('notes', '\n'),
    !(rank && isMatch) && cells.getText('rank')
  ].filter(Boolean);

  return {
    notes: notes.join('\n').slice(0, LIMITS.textCharacters) || undefined,
    venue: cells.getText('venue'),
    extraWarmupRounds: readShotCount(cells.get('warmupShots')) || undefined,
    dryFireMin:
      dryFireMin >= 1
        ? Math.min(MAX_DRY_FIRE_MIN, Math.round(dryFireMin))
        : undefined,
    ...(isMatch && {
      isMatch,
      matchName: match.name,
      matchLevel: level
        ? LEVELS.find(([, pattern]) => pattern.test(nameKey(level)))?.[0]
        : undefined,
      rank: Number(rank) || undefined,
      fieldSize:
        Number(RANK.exec(cells.get('fieldSize'))?.[1] ?? outOf) || undefined
    })
  };
}
