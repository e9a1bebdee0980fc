import { isSameJson } from '../json';
import {
  countProblems,
  isKind,
  KIND_SCHEMAS,
  type Data,
  type Kind
} from '../schemas/kinds';
import type { Session } from '../schemas/session.schema';
import { DEFAULT_SETTINGS, isSettingKey } from '../schemas/settings.schema';
import { getSource } from '../sessions/session-source';
import {
  getFieldTree,
  isFields,
  VALUE,
  type Fields,
  type FieldTree
} from './field-tree';
import { mergeCapture } from './merge-capture';
import { mergeRoundsFired } from './merge-rounds';
import {
  mapVersions,
  Merger,
  type Difference,
  type Side,
  type Versions
} from './merger';

interface Address {
  kind: Kind;
  id: string;
}

export interface Merge<T> {
  merged: T;
  /** What both sides changed. `merged` has the winner's value for each. */
  clashes: Difference[];
}

/** Fields that state one fact together, so that they all come from the same side. */
const LINKED_FIELDS: { [K in Kind]?: (keyof Data<K>)[][] } = {
  sessions: [
    ['date', 'day', 'timeZone'],
    ['disciplineCode', 'ownDiscipline'],
    ['ammoLotId', 'ammoProfileId', 'pricePerRound', 'otherLots'],
    ['unscoredRounds', 'unscoredAfter']
  ],
  maintenance: [['firearmId', 'date', 'time', 'atRoundCount', 'carriedRounds']],
  purchases: [['licenceId', 'chargedTo', 'isUsedAtRange']]
};

/** A scoreboard's shots have no places to merge by, and its cards count them. */
const SCOREBOARD_FIELDS: (keyof Session)[] = ['capture', 'cards'];

/** The field, and any that must come from the same side as it. */
export function listLinkedFields(kind: Kind, field: string): string[] {
  const groups: string[][] = [
    ...(LINKED_FIELDS[kind] ?? []),
    SCOREBOARD_FIELDS
  ];

  return groups.find(group => group.includes(field)) ?? [field];
}

function findTree(kind: Kind, name: string, field: Versions): FieldTree {
  if (kind === 'settings') {
    const values = [field.mine, field.theirs];

    return values.every(isFields)
      ? { type: 'map', item: VALUE }
      : values.every(value => Array.isArray(value) && !value.some(isFields))
        ? { type: 'set' }
        : VALUE;
  }

  const tree = isKind(kind) ? getFieldTree(KIND_SCHEMAS[kind]) : VALUE;

  return (tree.type === 'object' && tree.fields.get(name)) || VALUE;
}

/** A list that was never saved was changed from its default. */
function withDefaultList({ kind, id }: Address, base: Fields): Fields {
  const value = kind === 'settings' && isSettingKey(id) && DEFAULT_SETTINGS[id];

  return Array.isArray(value) ? { value, ...base } : base;
}

function isTypedSession(kind: Kind, versions: Versions<object>): boolean {
  return (
    kind === 'sessions' &&
    Object.values(versions).every(
      (each: Fields) =>
        each.capture && getSource(each as Session) !== 'scoreboard'
    )
  );
}

function mergeEachField(
  kind: Kind,
  versions: Versions<Fields>,
  merger: Merger
): Fields {
  const isTyped = isTypedSession(kind, versions);
  const groups: string[][] = [
    ...(LINKED_FIELDS[kind] ?? []),
    ...(kind === 'sessions' && !isTyped ? [SCOREBOARD_FIELDS] : [])
  ];

  return merger.mergeFields(versions, (name, field) => {
    const group = groups.find(names => names.includes(name));
    const side = merger.findChangedSide(
      group
        ? mapVersions(versions, each => group.map(linked => each[linked]))
        : field
    );

    if (side) {
      return field[side];
    }

    if (group) {
      return merger.clash([name], field);
    }

    return isTyped && name === 'capture'
      ? mergeCapture(merger, versions as Versions<Session>)
      : merger.merge(findTree(kind, name, field), [name], field);
  });
}

/** Takes each merged field into one side's copy, unless it would make that copy invalid. */
function takeValidFields({ kind, id }: Address, side: Fields, merged: Fields) {
  const problems = countProblems(kind, id, side);
  const refused: string[] = [];
  let record = side;

  for (const name of Object.keys({ ...side, ...merged })) {
    const groups: string[][] = LINKED_FIELDS[kind] ?? [];
    const names = groups.find(group => group.includes(name)) ?? [name];
    const next = {
      ...record,
      ...Object.fromEntries(names.map(each => [each, merged[each]]))
    };

    if (countProblems(kind, id, next) > problems) {
      refused.push(name);
    } else {
      record = next;
    }
  }

  return { record, refused };
}

/** Changes that are valid apart but not together clash too. */
function mergeValidFields<T extends object>(
  address: Address,
  versions: Versions<T>,
  winner: Side
): Merge<T> {
  const { kind, id } = address;
  const { base, mine, theirs } = versions as Versions<Fields>;
  const merger = new Merger(winner, true);
  const merged = mergeEachField(
    kind,
    { base: withDefaultList(address, base), mine, theirs },
    merger
  );
  const isSound = (side: Fields) =>
    isSameJson(merged, side) ||
    countProblems(kind, id, merged) <= countProblems(kind, id, side);

  if (isSound(mine) || isSound(theirs)) {
    return { merged: merged as T, clashes: merger.clashes };
  }

  const valid = {
    mine: takeValidFields(address, mine, merged),
    theirs: takeValidFields(address, theirs, merged)
  };
  const refused = new Set([...valid.theirs.refused, ...valid.mine.refused]);

  return {
    merged: valid[winner].record as T,
    clashes: [
      ...merger.clashes.filter(({ path }) => !refused.has(String(path[0]))),
      ...[...refused]
        .map(name => ({ path: [name], mine: mine[name], theirs: theirs[name] }))
        .filter(clash => !isSameJson(clash.mine, clash.theirs))
    ]
  };
}

/**
 * Lays the changes from `base` to `mine` over `theirs`, down to the field, the list item and the
 * single shot or total.
 */
export function mergeRecord<T extends object>(
  address: Address,
  versions: Versions<T>,
  winner: Side = 'mine'
): Merge<T> {
  const { merged, clashes } = mergeValidFields(address, versions, winner);
  const session =
    isTypedSession(address.kind, versions) &&
    mergeRoundsFired(merged as Session, versions as Versions<Session>);

  return session
    ? {
        merged: session as T,
        clashes: clashes.filter(({ path }) => path[0] !== 'unscoredRounds')
      }
    : { merged, clashes };
}

/** Every field, list item, shot and total in which two copies of a record differ. */
export function listDifferences(
  kind: Kind,
  mine: object,
  theirs: object
): Difference[] {
  const merger = new Merger('mine', false);

  mergeEachField(
    kind,
    { base: theirs, mine, theirs } as Versions<Fields>,
    merger
  );

  return merger.clashes;
}
