import { LIMITS } from '@shooting/domain/limits';
import { nameKey } from '@shooting/domain/gear/names';
import {
  MAX_DRY_FIRE_MIN,
  type Annotations
} from '@shooting/domain/schemas/session.schema';
import { parseNumber } from '../cards/printed-values';
import type { RowCells } from './read-rows';
import { readShotCount } from './read-score';

const YES =
  /^(?:y|yes|s|s[i\uFFFD]|x|1|true|verdadero|✓|match|competition|competici.n|comp\.?|tirada|oficial)$/;
const NO = /^(?:n|no|0|false|falso)$|^(?:train|practi[cs]|entren)/;
const RANK = /^#?(\d{1,5})\D{0,3}?(?:\s*(?:\/|de|of)\s*(\d{1,5}))?$/i;
const LEVELS = [
  ['international', /interna[ct]ional/],
  ['national', /na[ct]ional/],
  ['regional', /regional|auton.mic|provincial|territorial/],
  ['club', /club|social|local/]
] as const;

/** A match column says yes or no, or names the match. */
function readMatch(cells: RowCells) {
  const texts = [cells.getText('match'), cells.getText('matchName')].flatMap(
    text => text ?? []
  );
  const isDenied = texts.some(text => NO.test(nameKey(text)));

  return {
    isDenied,
    isStated: texts.length > 0,
    name: texts.filter(text => !YES.test(nameKey(text))).at(-1)
  };
}

/** What a row says besides its score. */
export function readAnnotations(cells: RowCells): Annotations {
  const match = readMatch(cells);
  const rankText = cells.getText('rank');
  const [, rank, outOf] = RANK.exec(rankText ?? '') ?? [];
  const level = cells.get('matchLevel');
  const dryFireMin = parseNumber(cells.get('dryFire') || '0', true);
  const isMatch = !match.isDenied && (match.isStated || Number(rank) > 0);
  // "DNF" or "Oro" is no rank, but is worth keeping.
  const notes = [
    cells.getText('notes', '\n'),
    !(rank && isMatch) && rankText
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
